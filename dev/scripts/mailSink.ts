/** An SMTP server on loopback that delivers nothing and saves each mail as a file. */
import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";

import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";

import { listenOnFreePort, LOOPBACK_HOST } from "./processes";

export interface MailSink {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Saves mails as `<mailDirectory>/<recipient>/<time>.eml`, then calls `onMail`. */
export async function startMailSink(
  mailDirectory: string,
  onMail?: (recipient: string, mail: ParsedMail) => void,
): Promise<MailSink> {
  async function receiveMail(source: Buffer, recipients: string[]): Promise<void> {
    for (const recipient of recipients) {
      await saveMail(await createMailbox(mailDirectory, recipient), source);
      onMail?.(recipient, await simpleParser(source));
    }
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => receiveMail(source, recipients))
        .then(() => callback(), callback);
    },
  });
  // Without a listener, a client that resets its connection would end this process.
  server.on("error", (error) => console.error(`Mail sink: ${error.message}`));
  const port = await listenOnFreePort(server.server);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** Returns the mails that `recipient` has received, oldest first. */
export async function readMails(mailDirectory: string, recipient: string): Promise<ParsedMail[]> {
  const mailbox = await createMailbox(mailDirectory, recipient);
  const fileNames = (await readdir(mailbox)).filter((name) => name.endsWith(".eml")).sort();
  return Promise.all(
    fileNames.map(async (name) => simpleParser(await readFile(path.join(mailbox, name)))),
  );
}

async function createMailbox(mailDirectory: string, recipient: string): Promise<string> {
  const directoryName = encodeURIComponent(recipient.toLowerCase()).replace("%40", "@");
  const mailbox = path.join(mailDirectory, directoryName);
  await mkdir(mailbox, { recursive: true });
  return mailbox;
}

async function saveMail(mailbox: string, source: Buffer): Promise<void> {
  const timestamp = new Date().toISOString().replaceAll(":", "-");
  const basePath = path.join(mailbox, `${timestamp}-${randomUUID().slice(0, 8)}`);
  // The rename is atomic, so `readMails` never parses a partial file.
  await writeFile(`${basePath}.tmp`, source);
  await rename(`${basePath}.tmp`, `${basePath}.eml`);
}
