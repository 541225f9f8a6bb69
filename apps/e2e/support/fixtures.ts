import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { registerMember, storeSession, type Member, type MemberOptions } from './members';
import { launchServer, type Server } from './server';

export { expect } from '@playwright/test';
export { button, field } from './locators';

interface Fixtures {
  /** Environment variables for the server, set with `test.use`. */
  serverSettings: Record<string, string>;
  /** This test's own server, at which `baseURL` points. */
  server: Server;
  register: (options?: MemberOptions) => Promise<Member>;
  /** A new member, signed in on the test's `page`. */
  member: Member;
  /** Opens a path under /app/ on a further phone, signed in as a member. */
  open: (member: Member, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  async server({ serverSettings }, use) {
    const server = await launchServer(serverSettings);
    await use(server);
    await server.dispose();
  },
  baseURL: ({ server }, use) => use(server.url),
  register: ({ server }, use) => use((options) => registerMember(server.url, options)),
  async member({ register, context }, use) {
    const member = await register();
    await storeSession(context, member);
    await use(member);
  },
  async open({ browser }, use) {
    const phones: BrowserContext[] = [];
    await use(async (member, path = '', options = {}) => {
      const phone = await browser.newContext(options);
      phones.push(phone);
      await storeSession(phone, member);
      const page = await phone.newPage();
      await page.goto(`/app/${path}`);
      return page;
    });
    for (const phone of phones) await phone.close();
  },
});
