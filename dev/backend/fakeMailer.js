/** Creates a stand-in for a nodemailer transport that keeps each message in `messages` and passes it to `onMessage`. */
export function createFakeMailer(onMessage) {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}
