import { CODE_MINUTES, formatCode } from '@dialglow/rules/accounts'

// `brief` fits one text message, even in Japanese, where one holds 70 characters.
const WORDING = {
  en: code => ({
    subject: `${code} is your Dialglow code`,
    brief: `Your Dialglow code is ${code}. It works once, for ${CODE_MINUTES} minutes. Don't share it.`,
    reassurance: `If you didn't ask for it, ignore this mail. Nobody can sign in without the code.`
  }),
  ja: code => ({
    subject: `Dialglowの確認コード：${code}`,
    brief: `Dialglowの確認コードは ${code} です。有効期限は${CODE_MINUTES}分です。他の人には教えないでください。`,
    reassurance:
      'お心当たりがない場合は、このメールを破棄してください。コードがなければ、誰もログインできません。'
  })
}

export function codeMessage(code, { email, language = 'en' }) {
  const { subject, brief, reassurance } = WORDING[language](formatCode(code))
  return { subject, text: email ? `${brief}\n\n${reassurance}\n` : brief }
}
