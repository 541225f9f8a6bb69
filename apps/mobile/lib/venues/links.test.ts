import { websiteHost } from './links';

test.each([
  ['https://www.cup.example/menu?x=1', 'cup.example'],
  ['HTTP://cup.example', 'cup.example'],
  ['https://bank.example@cup.example/', 'cup.example'],
  ['javascript:alert(1)//https://cup.example', undefined],
  ['intent://cup.example', undefined],
  ['cup.example', undefined],
])('the host of %s is %s', (website, host) => {
  expect(websiteHost(website)).toBe(host);
});
