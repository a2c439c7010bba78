"""Wording of invitation and reset mail. The translations are model-written."""

from dataclasses import dataclass
from email.message import EmailMessage
from urllib.parse import quote, urlencode

from quorate.auth.models import CodePurpose
from quorate.core.mail import build_message
from quorate.members.models import Locale, Member


@dataclass(frozen=True)
class MailWording:
    subject: str
    introduction: str
    closing: str


LINK_BY_PURPOSE = {
    CodePurpose.INVITATION: "quorate://accept-invitation",
    CodePurpose.RESET: "quorate://reset-password",
}

DETAILS_BY_LOCALE = {
    Locale.EN: "Code: {code}\nOrganisation code: {org_code}\nE-mail: {email}\n\n"
    "Or open this link on your phone:\n{link}",
    Locale.HI: "कोड: {code}\nसंगठन कोड: {org_code}\nईमेल: {email}\n\n"
    "या अपने फ़ोन पर यह लिंक खोलें:\n{link}",
    Locale.TE: "కోడ్: {code}\nసంస్థ కోడ్: {org_code}\nఈమెయిల్: {email}\n\nలేదా మీ ఫోన్‌లో ఈ లింక్‌ను తెరవండి:\n{link}",
    Locale.KN: "ಕೋಡ್: {code}\nಸಂಸ್ಥೆಯ ಕೋಡ್: {org_code}\nಇಮೇಲ್: {email}\n\n"
    "ಅಥವಾ ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ ಈ ಲಿಂಕ್ ತೆರೆಯಿರಿ:\n{link}",
    Locale.ES: "Código: {code}\nCódigo de organización: {org_code}\nCorreo: {email}\n\n"
    "O abra este enlace en su teléfono:\n{link}",
}

INVITATION_WORDING_BY_LOCALE = {
    Locale.EN: MailWording(
        "Join {organisation} on Quorate",
        "Hello {name},\n\nYou are invited to join {organisation} on Quorate. "
        "Open the app, tap “Enter your code” and enter these details.",
        "The code works once and expires in 7 days.",
    ),
    Locale.HI: MailWording(
        "Quorate पर {organisation} से जुड़ें",
        "नमस्ते {name},\n\nआपको Quorate पर {organisation} से जुड़ने के लिए आमंत्रित किया गया है। "
        "ऐप खोलें, “अपना कोड डालें” पर टैप करें और यह जानकारी भरें।",
        "यह कोड एक ही बार काम करता है और 7 दिन तक मान्य है।",
    ),
    Locale.TE: MailWording(
        "Quorateలో {organisation} సంస్థలో చేరండి",
        "నమస్తే {name},\n\nQuorateలో {organisation} సంస్థలో చేరమని మిమ్మల్ని ఆహ్వానించారు. "
        "యాప్ తెరిచి, “కోడ్ నమోదు చేయండి” ఎంచుకుని, ఈ వివరాలను నమోదు చేయండి.",
        "ఈ కోడ్ ఒక్కసారే పనిచేస్తుంది, 7 రోజుల వరకు చెల్లుతుంది.",
    ),
    Locale.KN: MailWording(
        "Quorate ನಲ್ಲಿ {organisation} ಸಂಸ್ಥೆಗೆ ಸೇರಿ",
        "ನಮಸ್ಕಾರ {name},\n\nQuorate ನಲ್ಲಿ {organisation} ಸಂಸ್ಥೆಗೆ ಸೇರಲು ನಿಮ್ಮನ್ನು ಆಹ್ವಾನಿಸಲಾಗಿದೆ. "
        "ಆ್ಯಪ್ ತೆರೆದು, “ಕೋಡ್ ನಮೂದಿಸಿ” ಆರಿಸಿ, ಈ ವಿವರಗಳನ್ನು ನಮೂದಿಸಿ.",
        "ಈ ಕೋಡ್ ಒಮ್ಮೆ ಮಾತ್ರ ಕೆಲಸ ಮಾಡುತ್ತದೆ ಮತ್ತು 7 ದಿನಗಳವರೆಗೆ ಮಾನ್ಯವಾಗಿರುತ್ತದೆ.",
    ),
    Locale.ES: MailWording(
        "Únase a {organisation} en Quorate",
        "Hola, {name}:\n\nLe han invitado a unirse a {organisation} en Quorate. "
        "Abra la app, toque “Escriba su código” y complete estos datos.",
        "El código solo sirve una vez y caduca en 7 días.",
    ),
}

RESET_WORDING_BY_LOCALE = {
    Locale.EN: MailWording(
        "Reset your Quorate password",
        "Hello {name},\n\nEnter this code in the app to choose a new password for {organisation}.",
        "The code works once and expires in 10 minutes. "
        "If you didn't ask for it, ignore this message: your password stays the same.",
    ),
    Locale.HI: MailWording(
        "अपना Quorate पासवर्ड रीसेट करें",
        "नमस्ते {name},\n\n{organisation} के लिए नया पासवर्ड चुनने को ऐप में यह कोड डालें।",
        "यह कोड एक ही बार काम करता है और 10 मिनट तक मान्य है। "
        "अगर आपने यह अनुरोध नहीं किया है, तो इस संदेश को अनदेखा करें। आपका पासवर्ड नहीं बदलेगा।",
    ),
    Locale.TE: MailWording(
        "మీ Quorate పాస్‌వర్డ్‌ను రీసెట్ చేయండి",
        "నమస్తే {name},\n\n{organisation} కోసం కొత్త పాస్‌వర్డ్ ఎంచుకోవడానికి యాప్‌లో ఈ కోడ్ నమోదు చేయండి.",
        "ఈ కోడ్ ఒక్కసారే పనిచేస్తుంది, 10 నిమిషాల వరకు చెల్లుతుంది. "
        "మీరు దీన్ని అభ్యర్థించకపోతే ఈ సందేశాన్ని విస్మరించండి. మీ పాస్‌వర్డ్ మారదు.",
    ),
    Locale.KN: MailWording(
        "ನಿಮ್ಮ Quorate ಪಾಸ್‌ವರ್ಡ್ ರೀಸೆಟ್ ಮಾಡಿ",
        "ನಮಸ್ಕಾರ {name},\n\n{organisation} ಖಾತೆಗೆ ಹೊಸ ಪಾಸ್‌ವರ್ಡ್ ಆರಿಸಲು ಆ್ಯಪ್‌ನಲ್ಲಿ ಈ ಕೋಡ್ ನಮೂದಿಸಿ.",
        "ಈ ಕೋಡ್ ಒಮ್ಮೆ ಮಾತ್ರ ಕೆಲಸ ಮಾಡುತ್ತದೆ ಮತ್ತು 10 ನಿಮಿಷಗಳವರೆಗೆ ಮಾನ್ಯವಾಗಿರುತ್ತದೆ. "
        "ನೀವು ಇದನ್ನು ಕೋರಿಲ್ಲದಿದ್ದರೆ ಈ ಸಂದೇಶವನ್ನು ನಿರ್ಲಕ್ಷಿಸಿ. ನಿಮ್ಮ ಪಾಸ್‌ವರ್ಡ್ ಬದಲಾಗುವುದಿಲ್ಲ.",
    ),
    Locale.ES: MailWording(
        "Restablezca su contraseña de Quorate",
        "Hola, {name}:\n\nEscriba este código en la app "
        "para elegir una contraseña nueva en {organisation}.",
        "El código solo sirve una vez y caduca en 10 minutos. "
        "Si no lo pidió, ignore este mensaje: su contraseña no cambiará.",
    ),
}

WORDING_BY_PURPOSE = {
    CodePurpose.INVITATION: INVITATION_WORDING_BY_LOCALE,
    CodePurpose.RESET: RESET_WORDING_BY_LOCALE,
}


def build_code_mail(member: Member, purpose: CodePurpose, code: str) -> EmailMessage:
    organisation = member.organisation
    query = urlencode(
        {"orgCode": organisation.code, "email": member.email, "code": code}, quote_via=quote
    )
    values = {
        "name": member.name,
        "organisation": organisation.name,
        "org_code": organisation.code,
        "email": member.email,
        "code": code,
        "link": f"{LINK_BY_PURPOSE[purpose]}?{query}",
    }
    wording = WORDING_BY_PURPOSE[purpose][member.locale]
    body = "\n\n".join([wording.introduction, DETAILS_BY_LOCALE[member.locale], wording.closing])
    return build_message(
        member.name, member.email, wording.subject.format_map(values), body.format_map(values)
    )
