import { signInMail } from './signInMail';

const mail = signInMail('https://tidewren.test', "o'neil+app@tidewren.test", 'ABCD2345');
const link = 'https://tidewren.test/sign-in#email=o%27neil%2Bapp%40tidewren.test&code=ABCD2345';

test('the text has the link and the code on lines of their own', () => {
  expect(mail.text.split('\n')).toEqual(expect.arrayContaining([link, 'ABCD2345']));
});

test('the HTML links to the same place and shows the code', () => {
  expect(mail.html).toContain(`href="${link.replace('&', '&amp;')}"`);
  expect(mail.html).toContain('>ABCD2345<');
});

test('the mail does not give away what the app is for', () => {
  expect(Object.values(mail).join()).not.toMatch(/period|cycle|menstru/i);
});
