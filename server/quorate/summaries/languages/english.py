"""English word lists and cue patterns."""

from quorate.summaries.languages.rules import LanguageRules, compile_phrases, parse_words

_PRONOUN = "(?:i|we|you|he|she|they)"
_DETERMINER = "(?:the|our|your|my|their|this|that)"
_AUXILIARY = (
    "(?:(?:do|does|did|have|has|had|is|are|was|were|should|could|would)(?:n't)?"
    "|am|will|won't|shall|can|can't)"
)
_ASSERTIVE_ADVERB = "(?!(?:hard|bare|scarce|rare|near|usual|normal|typical|previous)ly)[a-z]+ly"
_ADVERBS = f"(?:(?:all|also|just|now|then|already|both|therefore|{_ASSERTIVE_ADVERB}) ){{0,2}}"
_GROUP = (
    "(?:team|board|committee|council|members|management|department|group|company|trustees"
    "|directors|chair|secretary|treasurer|manager|director|officer|president|auditor|lawyer"
    "|accountant|contractor|engineer|coordinator|everyone|everybody)"
)
_NOT_A_NAME = (
    "(?!(?:it|that|this|which|who|what|there|they|people|users?|customers?|one|and|or|so|but"
    "|then|also|nobody|someone|somebody|we|i|you|he|she|the|a|our|not|how|when|where|why) )"
)
_NAME = rf"{_NOT_A_NAME}[^\s']+"
_FUTURE = "(?:'ll| will| shall|(?:'m|'re|'s| am| are| is) (?:going to|gonna))"
_OBLIGATION = "(?: (?:have|has|need|needs) to| must|(?:'ve|'s) got to)"
_DECIDED = (
    "(?:decided|agreed|resolved|approved|voted(?! on)|rejected|ratified|settled on|chose|chosen)"
)
_PASSED = (
    "(?:approved|agreed|decided|rejected|adopted|ratified|cancelled|postponed|appointed|elected)"
)
_CHOICE = "(?:use|keep|choose|include|drop|omit|leave out|stick|buy|sell|move(?! on)|launch)"
_ACTION = (
    "(?:send|e-?mail|mail|call|phone|contact|write|draft|prepare|circulate|submit|book"
    "|share(?! (?:my|the) screen)|schedule|arrange|organi[sz]e|update|review|finish|complete"
    "|finali[sz]e|fix|order|pay|file"
    "|publish|post|upload|forward|inform|notify|invite|investigate|research|confirm|handle|sign"
    "|deliver|collect|compile|coordinate|chase|renew|follow up|look into|find out|set up|draw up"
    "|take care of|work (?:on|together)|be working|get back to|report back|reach out"
    "|speak (?:to|with)|talk to|check (?:with|if|whether|the)|get (?:a|the|two|three) quotes?)"
)
_DEADLINE = (
    "(?:(?:by|before|on|this|next) (?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|tonight"
    "|next (?:week|month)|this (?:week|afternoon|evening)|by (?:noon|the end of|end of)"
    r"|(?:by|before) the (?:next meeting|\S+(?:th|1st|2nd|3rd)))"
)
# Verbs of state, and verbs that run the meeting itself ("I'll start", "let's see").
_NOT_AN_ACTION = (
    "(?!(?:not|never|be(?! [a-z]+ing)|see|start|begin|say|show|go (?:on|through|over|back|first)"
    "|move on|talk about|discuss|hear|know|like|want|need|miss|love|hand over|wait|decide"
    "|share (?:my|the) screen)(?: |$))"
)

ENGLISH = LanguageRules(
    fillers=parse_words("um uh umm uhm erm hmm mm-hmm uh-huh ah"),
    connectors=parse_words("and so but okay ok 'kay kay well yeah alright oh anyway"),
    stop_words=parse_words(
        """a an the this that these those i me my we us our you your he him his she her it its they
        them their who whom whose which what when where why how there here am is are was were be
        been being have has had having do does did doing done will would shall should can could
        may might must not no nor and or but if because cause as so than then of to in on at by for
        with from about into over under up down out off again also too very just only all any some
        each both more most much many other another such same own now yet still already even
        i'm i'll i've i'd we're we'll we've we'd you're you'll you've you'd he's she's he'll she'll
        it's it'll they're they'll they've that's that'll there's what's let's don't doesn't didn't
        isn't aren't wasn't weren't haven't hasn't won't wouldn't can't couldn't shouldn't gonna
        wanna gotta before after between through while until whether"""
    ),
    generic_words=parse_words(
        """hello hi hey bye goodbye thanks thank please sorry welcome morning afternoon evening yes
        yep nope right mm good great fine nice sure test testing check mic hear everyone everybody
        zero one two three four five six seven eight nine ten first second last next
        thing things stuff something anything everything nothing kind sort bit lot like really
        actually basically maybe perhaps probably quite pretty little way think thought know mean
        guess say said see look get got go going come make take put want need let try course"""
    ),
    clause_start=compile_phrases(
        rf"(?:i|we|he|she|they)(?:'[a-z]+)?|you'[a-z]+|you {_AUXILIARY}",
        "(?:it|that|there)'(?:s|ll)|let's|let us|please|okay|suppose|action item",
        r"(?:maybe|perhaps) \S+|(?:the|our) decision (?:is|was)|(?:first|next) (?:item )?is",
        rf"(?:it|there|this) {_AUXILIARY}",
        rf"(?:(?:what|who|when|where|why|how) )?{_AUXILIARY} (?:i|we|he|she|they)",
        r"(?:do|did|can|could|would|will|are) you|what if|(?:who|what) (?:will|is)",
        rf"{_DETERMINER} (?:\S+ )?{_GROUP} (?:{_AUXILIARY}|{_DECIDED})",
        rf"{_DETERMINER} \S+ (?:will|(?:is|was|are|were|has been) {_PASSED})",
        rf"(?:has|have|was|were|is) {_DETERMINER} \S+ (?:been )?{_PASSED}",
        rf"{_NOT_A_NAME}(?!{_GROUP} )[^\s']+ (?:will|is going to|(?:has )?agreed to)",
    ),
    binds_next=compile_phrases(
        _AUXILIARY,
        "a|an|the|our|your|my|their|to|of|for|with|or|not|never|that|which|what|who|when|where",
        "why|how|whether|if|unless|because|cause|until|once|before|after|as|than|maybe|perhaps",
        "think|thought|hope|wish|guess|suppose|imagine|assume|assuming|say|said|says|believe|doubt",
        "know|sure|mean|suggest|propose|probably|hopefully|decided|agreed|i|we|true|like|claims?",
        "nor|confirm|remember|recall|heard|seems?|me|day|reason|told|ask|reported|myth|dreamt",
        "saying|though",
    ),
    binds_previous=compile_phrases(rf"if|unless|provided that|\S+n't {_PRONOUN}"),
    explicit_decision=compile_phrases(
        rf"(?:we|{_GROUP})(?:'ve|'re| have| has| are)? {_ADVERBS}{_DECIDED}",
        rf"we {_ADVERBS}(?:agree (?:to|that|on)|approve|resolve|reject|adopted|appointed|elected)",
        rf"(?:is|was|are|were|been|it's|that's) {_ADVERBS}{_PASSED}",
        "(?:the|our) (?:final )?decision (?:is|was) (?:to|that|not to)",
        "(?:made|took|taken|reached) (?:a|the) decision (?:to|that|not to)",
        "(?<=motion )(?:is |was |has )?(?:carried|carries|passed|passes)",
        "^(?:decision(?= (?:we|to|the) )|(?:decided|agreed|resolved) (?:to|that))",
        rf"(?:we{_FUTURE}|let's) {_ADVERBS}(?:go (?:ahead )?with|go for|stick (?:with|to)|adopt)",
        rf"we{_FUTURE} {_ADVERBS}(?:hire|appoint|postpone|cancel|purchase|proceed with)",
        "(?:we're|we are) going (?:for|with|ahead with)",
    ),
    explicit_task=compile_phrases(
        rf"(?:i|we|you|he|she|{_GROUP}|(?<!the ){_NAME}){_FUTURE} {_ADVERBS}{_ACTION}",
        rf"(?:i|we|you|he|she|{_GROUP}|(?<!the ){_NAME}){_FUTURE} {_ADVERBS}{_NOT_AN_ACTION}\S+"
        rf"(?= (?:{_DETERMINER}|an?|it|them|him|her) (?:.* )?{_DEADLINE})",
        rf"(?:i|you|he|she|{_NAME})(?:{_FUTURE}|{_OBLIGATION}) {_ACTION}(?= (?:.* )?{_DEADLINE})",
        rf"(?:i|he|she|{_NAME})(?:'ve| have| has)? (?:agreed|promised?|volunteer(?:ed)?) to",
        rf"(?:please|(?:i'd like|i would like|i need|i want) you to) {_ACTION}",
        "action (?:item|point)(?= (?:is|for) )|^action item",
        "(?:will be|'ll be) (?:responsible for|in charge of)",
    ),
    implicit_decision=compile_phrases(
        rf"(?:we(?:{_FUTURE}|{_OBLIGATION})?|let's) {_ADVERBS}{_CHOICE}",
        rf"(?:we{_FUTURE}|let's) {_ADVERBS}(?:have(?! to)|make|put|add)",
        "(?:we're|we are) (?:using|having|keeping|making|aiming|targeting|sticking|dropping)",
        rf"(?:it|{_NAME}) (?:must|has to|needs to) {_ADVERBS}(?:be|have|use|include)",
        "we (?:went|opted) (?:for|with)",
    ),
    implicit_task=compile_phrases(
        rf"(?:i|you|you two|you guys|he|she|{_NAME})(?:{_FUTURE}|{_OBLIGATION}| gonna) {_ADVERBS}"
        rf"{_NOT_AN_ACTION}\S+",
        rf"(?:you|{_NAME} to|you (?:can|should|get to)|we {_ADVERBS}(?:have|need) to) {_ACTION}",
        rf"^(?:try to|{_ACTION})",
        r"(?:i'd like|i would like|i need|i want) (?:\S+ ){1,4}to",
        "you(?:'re| are) (?:working|looking|doing)|you (?:do|get to)",
        r"your (?:\S+ )?(?:task|job|assignment|action)s? (?:is|are)",
        "(?:for|by) (?:the )?next meeting(?!.*(?:not|n't|never|nobody))",
    ),
    question=compile_phrases(
        rf"^(?:(?:now|then) )?(?:{_AUXILIARY}|what|who|why|how|which|where)",
        r"(?:should|shall|can|could|would|will|did|do|have|has|are|were)(?:n't)? (?:i|we|he|she)",
        rf"(?:can|could|would|will|did) you|(?:did|is|was|are|have|do)n't (?:{_PRONOUN}|it)",
        "(?:or not|(?<!is )(?<!'s )(?<!the )(?<!all )(?<!it )right)$",
    ),
    condition=compile_phrases(
        "(?<!check )(?<!ask )(?<!see )(?<!find out )(?<!confirm )(?:if|whether)",
        "unless|suppose|supposing|imagine|assuming|provided that|as long as|in case|depending",
        "let's say|hypothetically|otherwise|^(?:once|when|until|as soon as|had we)",
        "only (?:after|when|once)|subject to|in the event (?:of|that)",
        "^(?:provided|providing|were we to|should (?:the|our|it|there))",
    ),
    hedge=compile_phrases("maybe|perhaps|probably|possibly|hopefully|might|i guess|for example"),
    attribution=compile_phrases(
        "^according to|apparently|supposedly|allegedly|reportedly|in theory",
        "(?:just|only) (?:kidd|jok)ing",
        "i (?:heard|read that)|(?:i was|we were) told|(?:is|was|that's|it's) (?:false|untrue)",
        "^(?:usually|normally|typically|last (?:year|month|time)(?! was)|back in|word is)",
        r"^(?:\S+ ){1,2}(?:years?|months?) ago",
        r"^(?:every|each) \S+ (?:is|gets)",
    ),
    veto_before_cue=compile_phrases(
        "(?<!as i )(?<!as we )(?<!like i )(?<!^that )(?:says?|said|saying|mentioned)",
        "reported|(?:states?|stated) that|told|looks like|seems|as though",
        "heard(?: that)?$|denie[sd]|dream(?:t|ed)|myth|lie|wrongly|falsely",
        "ask|asked|to know|make sure|ensure",
        r"not|\S+n't|cannot|never|nobody|nothing|none|neither|no(?! (?:i|we|let's)\b)",
        "think|thought|hope|wish|doubt|wonder|assume|believe|suggest|propose|recommend|pretend",
        "would|could|should|once|when|until|before|(?:after|what)$|almost|nearly|claims?|rumou?r",
    ),
    veto_after_cue=compile_phrases(
        "^(?:(?:on|to|by|against) )?(?:nothing|none|neither|nobody|no one)",
        "^(?:yet|later|no|to disagree|(?:on|upon)$)",
        r"^(?:an? |the )?(?:\S+ )?(?:lunch|coffee|break|walk)$",
    ),
)
