import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  sendSignInCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  const send = async (mail: Mail) => {
    await transport.sendMail(mail);
  };
  return {
    send,
    sendSignInCode: (to, code) =>
      send({
        to,
        subject: `Your sign-in code is ${code}`,
        text: `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, you can ignore this message.`,
      }),
  };
}

/** For a server with no mail set up: codes go to standard output, and other mail nowhere. */
export const consoleMailer: Mailer = {
  send: () => Promise.resolve(),
  sendSignInCode(email, code) {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
    return Promise.resolve();
  },
};
