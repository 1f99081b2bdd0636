import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from kotsu.resources import Resources

SMTP_TIMEOUT_SEC = 30

logger = logging.getLogger(__name__)


async def send_mail(resources: Resources, recipient: str, subject: str, body: str) -> None:
    settings = resources.settings
    if settings.smtp_host is None or settings.mail_sender is None:
        logger.info("A mail was not sent because SMTP_HOST is not set")
        return

    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.mail_sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SEC,
    )
