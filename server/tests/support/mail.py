class RecordingMailSender:
    def __init__(self):
        self.sent_mails = []

    async def send_mail(self, mail):
        self.sent_mails.append(mail)
