from quorate.core.mail import build_message, send_message


def test_mail_keeps_indic_text(environment, mail_sink):
    send_message(build_message("ಆಶಾ ರಾವ್", "asha@example.com", "बजट समीक्षा", "నిర్ణయం"))

    [message] = mail_sink.get_messages_to("asha@example.com")
    assert (message["Subject"], message.get_content().strip()) == ("बजट समीक्षा", "నిర్ణయం")


def test_line_break_in_subject_adds_no_header(environment, mail_sink):
    send_message(build_message("Asha", "asha@example.com", "Plan\r\nCc: x@example.com", "Text"))

    assert mail_sink.messages[0]["Cc"] is None
