"""Spanish word lists and cue patterns."""

from quorate.summaries.languages.rules import LanguageRules, compile_phrases, parse_words

_DECIDED = "(?:decidid|acordad|aprobad|rechazad|elegid|aplazad)[oa]s?"
_DECISION = (
    f"(?:hemos|se ha|se han|ha|han|queda|quedan|quedó|fue|fueron|está|están) {_DECIDED}"
    "|decidimos|acordamos|aprobamos|rechazamos|resolvimos|quedamos en|optamos por"
    "|(?:se )?(?:decidió|acordó|aprobó|aprobaron|decidieron|acordaron|rechazó)"
    "|se (?:aprueba|acuerda)|la decisión (?:es|fue)|(?:tomamos|hemos tomado) la decisión de"
)
_ACTION = (
    "(?:enviar|mandar|preparar|redactar|escribir|llamar|contactar|revisar|actualizar|organizar"
    "|reservar|entregar|terminar|compartir|presentar|pagar|pedir|confirmar|publicar|investigar"
    "|coordinar|avisar|firmar|comprar|convocar|elaborar)"
)
_COMMITMENT = (
    "me (?:encargo|encargaré|ocupo|ocuparé|comprometo)|te (?:encargas|encargarás)"
    "|se (?:encarga|encargará|encargarán|ocupará|compromete|comprometió)"
)
_THIRD_PERSON_TASK = f"{_ACTION}án?|hará|van? a {_ACTION}|se (?:encargará|encarga|ocupará)"
_FIRST_PERSON_TASK = f"{_ACTION}(?:é|emos)|haré|(?:voy|vamos) a {_ACTION}(?:l[oae]s?)?"

SPANISH = LanguageRules(
    fillers=parse_words("eh em ehm mmm ah"),
    connectors=parse_words("y pero bueno pues entonces vale"),
    stop_words=parse_words(
        """el la los las un una unos unas de del a al en con por para sin sobre entre hasta desde
        que qué quien quién como cómo cuando cuándo donde dónde o ni si sí no ya muy más menos
        yo tú él ella usted nosotros ellos ellas ustedes me te se nos lo le les mi mis tu su sus
        nuestro nuestra este esta esto estos estas ese esa eso es son era fue ser está están estar
        he ha han hemos hay tiene tenemos voy va vamos también porque todo toda todos aquí así"""
    ),
    generic_words=parse_words(
        """hola adiós gracias buenos buenas días tardes noches favor bien claro prueba probando
        uno dos tres cuatro cinco seis siete ocho nueve diez cosa cosas algo nada creo oye"""
    ),
    clause_start=compile_phrases(
        f"(?:(?:todavía |aún )?no )?(?:{_DECISION}|{_FIRST_PERSON_TASK})",
        rf"(?!(?:no|se|y|l[oae]s?) )\S+ (?:no )?(?:{_THIRD_PERSON_TASK})",
        "yo|nosotros|me (?:encargo|comprometo)|deberíamos|podríamos|quizás?|tal vez|creo que",
    ),
    binds_next=compile_phrases(
        "el|la|los|las|un|una|de|del|a|al|en|con|por|para|que|qué|quién|si|no|nunca|nadie|ni|o",
        "se|me|te|lo|le|les|yo|nosotros|cuando|cuándo|porque|todavía|aún|quizás?|vez|ya|tampoco",
    ),
    binds_previous=compile_phrases("si|a menos que|siempre que|o no"),
    # "Decidimos" is also the present tense, which after "mañana" refers to the future.
    explicit_decision=compile_phrases(f"(?<!^mañana )(?:{_DECISION})"),
    explicit_task=compile_phrases(_COMMITMENT, _FIRST_PERSON_TASK, _THIRD_PERSON_TASK),
    question=compile_phrases(
        "^(?:qué|quién|quiénes|cuál|cuándo|cómo|dónde|cuánto|por qué|acaso)", "(?:no|verdad)$"
    ),
    condition=compile_phrases(
        "(?<!confirmar )(?<!revisar )(?<!ver )si",
        "a menos que|en caso de|siempre que|supongamos|suponiendo|imaginemos|depende|^cuando",
    ),
    hedge=compile_phrases("quizás?|tal vez|a lo mejor|probablemente|posiblemente|ojalá|puede que"),
    attribution=compile_phrases(
        "^según(?! lo)|me (?:contaron|dijeron)|supuestamente|al parecer",
        "aparentemente|en teoría|es (?:falso|mentira|broma)",
        "^(?:normalmente|habitualmente|el (?:año|mes) pasado|la vez pasada)",
        r"^hace \S+ (?:años?|mes|meses)",
    ),
    veto_before_cue=compile_phrases(
        "(?:dicen?|dijo|dijeron|escuché|oí|leí|parece|pensé|pensaba|creía|soñé|niega|negó) que",
        "rumor(?:es)?|imagina|pregunt[oóa]|quién|quiénes|cuándo",
        "no|nunca|jamás|nadie|nada|ni|tampoco|ningún|ninguna|sin",
        r"creo|espero|dudo|propongo|sugiero|cuando|hasta que|una vez|(?:deber|podr|habr)ía\S*",
    ),
    veto_after_cue=compile_phrases("^(?:nada|mañana$|luego$)"),
)
