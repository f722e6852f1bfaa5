const TEMPLATES = {
  'zh-TW': ({ code, lifetimeMinutes }) => ({
    subject: '票吉：重設密碼的確認碼',
    text: `你的確認碼是 ${code}，${lifetimeMinutes} 分鐘內有效。\n\n請勿將確認碼告訴任何人。如果你沒有申請重設密碼，請忽略這封信，你的密碼不會變更。\n`,
  }),
  en: ({ code, lifetimeMinutes }) => ({
    subject: 'Piaoji: your password reset code',
    text: `Your code is ${code}. It expires in ${lifetimeMinutes} minutes.\n\nDo not share it with anyone. If you did not ask to reset your password, ignore this message and your password stays the same.\n`,
  }),
};

/** Returns the `subject` and `text` of the message that carries a password reset code. */
export function buildResetMail({ language, code, lifetimeMinutes }) {
  return TEMPLATES[language]({ code, lifetimeMinutes });
}
