// The sign-in code in a mail or text, as it is shown: '1234 5678'.
export const codeIn = text => text.match(/\d{4} \d{4}/)[0]
