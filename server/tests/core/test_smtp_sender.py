import socket
import ssl
import subprocess
from concurrent.futures import ThreadPoolExecutor
from email import message_from_bytes, policy

import pytest

from harupum.core.operator_mail import SmtpMailSender
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.private_services import HOST

RECIPIENT = "operator@harupum.example"


def answer_commands(connection, *replies):
    with connection.makefile("rb", buffering=0) as reader:
        for reply in replies:
            reader.readline()
            connection.sendall(reply + b"\r\n")


def receive_mail(listener, tls_context):
    """Serve one SMTP session with STARTTLS and return its message."""
    with listener.accept()[0] as plain_connection:
        plain_connection.sendall(b"220 Ready\r\n")
        answer_commands(plain_connection, b"250-Hello\r\n250 STARTTLS", b"220 Ready")
        with tls_context.wrap_socket(plain_connection, server_side=True) as connection:
            answer_commands(connection, b"250 Hello", b"250 OK", b"250 OK", b"354 Continue")
            with connection.makefile("rb") as reader:
                content = b"".join(iter(reader.readline, b".\r\n"))
            connection.sendall(b"250 OK\r\n")
            answer_commands(connection, b"221 Closing")
    return message_from_bytes(content, policy=policy.default)


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=test"]
    flags = ["-addext", f"subjectAltName=IP:{HOST}", "-out", path, "-keyout", f"{path}.key"]
    subprocess.run([*command, *flags], check=True, capture_output=True)
    return path


@pytest.fixture
def received_mail(app, certificate_path, monkeypatch):
    """The future of the mail that a loopback server with a self-signed certificate receives."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, f"{certificate_path}.key")
    with socket.create_server((HOST, 0)) as listener, ThreadPoolExecutor(1) as executor:
        listener.settimeout(TIMEOUT_SECONDS)
        monkeypatch.setattr(app.extensions["mail"], "server", HOST)
        monkeypatch.setattr(app.extensions["mail"], "port", listener.getsockname()[1])
        yield executor.submit(receive_mail, listener, tls_context)


def test_mail_reaches_a_trusted_server(received_mail, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    SmtpMailSender().send_mail(RECIPIENT, "신고 5건", "확인해 주세요.")

    message = received_mail.result()
    assert (message["To"], message["Subject"]) == (RECIPIENT, "신고 5건")
    assert message.get_content().strip() == "확인해 주세요."


@pytest.mark.usefixtures("received_mail")
def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        SmtpMailSender().send_mail(RECIPIENT, "Subject", "Body")
