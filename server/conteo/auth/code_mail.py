"""The mail that carries a sign-in code. All languages but English are machine-translated."""

from typing import NamedTuple

from conteo.locales import Locale
from conteo.mailer import Mail


class CodeMailText(NamedTuple):
    subject: str
    instruction: str
    validity: str
    warning: str


TEXTS: dict[Locale, CodeMailText] = {
    "en": CodeMailText(
        "{code} is your Conteo code",
        "Enter this code in Conteo to sign in:",
        "It works once and expires in {minutes} minutes.",
        "If you didn't ask for it, ignore this message. Never share the code with anyone.",
    ),
    "es": CodeMailText(
        "{code} es tu código de Conteo",
        "Escribe este código en Conteo para iniciar sesión:",
        "Solo sirve una vez y caduca en {minutes} minutos.",
        "Si no lo pediste, ignora este mensaje. No compartas el código con nadie.",
    ),
    "pt": CodeMailText(
        "{code} é o seu código do Conteo",
        "Digite este código no Conteo para entrar:",
        "Ele só pode ser usado uma vez e expira em {minutes} minutos.",
        "Se você não o pediu, ignore esta mensagem. Nunca compartilhe o código com ninguém.",
    ),
    "fr": CodeMailText(
        "{code} est ton code Conteo",
        "Saisis ce code dans Conteo pour te connecter :",
        "Il ne sert qu'une fois et expire dans {minutes} minutes.",
        "Si tu ne l'as pas demandé, ignore ce message. Ne communique ce code à personne.",
    ),
    "de": CodeMailText(
        "{code} ist dein Conteo-Code",
        "Gib diesen Code in Conteo ein, um dich anzumelden:",
        "Er gilt nur einmal und läuft in {minutes} Minuten ab.",
        "Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht. Gib den Code nie weiter.",
    ),
    "it": CodeMailText(
        "{code} è il tuo codice Conteo",
        "Inserisci questo codice in Conteo per accedere:",
        "Vale una sola volta e scade tra {minutes} minuti.",
        "Se non l'hai richiesto, ignora questo messaggio. Non condividere il codice con nessuno.",
    ),
    "pl": CodeMailText(
        "{code} to Twój kod do Conteo",
        "Wpisz ten kod w Conteo, aby się zalogować:",
        "Kod jest jednorazowy i wygaśnie za {minutes} minut.",
        "Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Nikomu nie podawaj kodu.",
    ),
    "ko": CodeMailText(
        "Conteo 로그인 코드: {code}",
        "로그인하려면 Conteo에 이 코드를 입력하세요.",
        "코드는 한 번만 사용할 수 있으며 {minutes}분 후에 만료됩니다.",
        "요청한 적이 없다면 이 메일을 무시하세요. 코드를 누구에게도 알려 주지 마세요.",
    ),
    "ja": CodeMailText(
        "Conteoのサインインコード: {code}",
        "サインインするには、Conteoでこのコードを入力してください。",
        "コードは1回のみ使用でき、{minutes}分後に無効になります。",
        "心当たりがない場合は、このメールを無視してください。コードは誰にも教えないでください。",
    ),
    "zh-Hans": CodeMailText(
        "Conteo 登录验证码：{code}",
        "请在 Conteo 中输入此验证码以登录：",
        "验证码只能使用一次，{minutes} 分钟后失效。",
        "如果这不是你本人的操作，请忽略此邮件。请勿将验证码告诉任何人。",
    ),
}


def create_code_mail(email: str, code: str, locale: Locale, lifetime_minutes: int) -> Mail:
    text = TEXTS[locale]
    paragraphs = (
        text.instruction,
        code,
        text.validity.format(minutes=lifetime_minutes),
        text.warning,
    )
    return Mail(email, text.subject.format(code=code), "\n\n".join(paragraphs))
