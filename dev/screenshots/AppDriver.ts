import { randomBytes } from 'node:crypto';

import type { Locale } from '@/domain/models/common';
import { TABLET_MIN_WIDTH } from '@/lib/tokens';
import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { Locator, Page } from '@playwright/test';
import { createInstance, type ParseKeys } from 'i18next';

import type { Device } from './devices';
import { generateShopNumber } from '../seed/connectPhoneChannel';
import { DEV_PASSWORD } from '../seed/createWorkspace';
import { getDemoLogin, type DemoAgentId, type DemoShop } from '../seed/demo/demoScript';

/** A translation key, whose placeholders match any text, or a pattern for sample data. */
type Label = ParseKeys | RegExp;

const IDLE_FRAME_COUNT = 8;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
});

function createPattern(label: Label, locale: Locale): RegExp {
  if (label instanceof RegExp) {
    return label;
  }
  const source = String(i18n.getResource(locale, 'translation', label))
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\{\{.+?\}\}/g, '.+');
  return new RegExp(`^\\W*${source}(?!\\w)`);
}

/** The steps of a scene. They name controls by translation key, so they run in every language. */
export class AppDriver {
  readonly page: Page;
  /** Reserved for this page. The first scene of a sequence creates the workspace. */
  readonly shop: DemoShop;
  readonly device: Device;

  constructor(page: Page, device: Device) {
    const workspaceId = `shop-${randomBytes(3).toString('hex')}`;
    this.page = page;
    this.device = device;
    this.shop = {
      workspaceId,
      number: generateShopNumber(),
      email: `hello@${workspaceId}.example`,
    };
  }

  /** Presses each control in turn. Of several matches, the last one is in the topmost layer. */
  async press(...labels: Label[]): Promise<void> {
    for (const label of labels) {
      const name = createPattern(label, this.device.locale);
      await this.page
        .getByRole('button', { name })
        .or(this.page.getByRole('tab', { name }))
        .or(this.page.getByRole('radio', { name }))
        .or(this.page.getByRole('switch', { name }))
        .last()
        .click();
      await this.waitForIdleDom();
    }
  }

  async fill(label: Label, value: string): Promise<void> {
    await this.page
      .getByLabel(createPattern(label, this.device.locale))
      .and(this.page.locator('input:visible, textarea:visible'))
      .last()
      .fill(value);
  }

  getText(label: Label): Locator {
    return this.page
      .getByText(createPattern(label, this.device.locale))
      .filter({ visible: true })
      .last();
  }

  waitForText(label: Label): Promise<void> {
    return this.getText(label).waitFor();
  }

  scrollToText(label: Label): Promise<void> {
    return this.getText(label).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Resolves once the DOM has not changed for several frames, which ends any transition. */
  async waitForIdleDom(): Promise<void> {
    await this.page.waitForFunction(async (requiredFrameCount) => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (
        idleFrameCount++ < requiredFrameCount ||
        Number(document.body.dataset.pendingRequestCount) > 0
      ) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      return true;
    }, IDLE_FRAME_COUNT);
  }

  async signIn(agentId: DemoAgentId): Promise<void> {
    await this.fill('signIn.email', getDemoLogin(this.shop, agentId));
    await this.fill('signIn.password', DEV_PASSWORD);
    await this.press('signIn.submit');
  }

  /** The split view keeps the tabs beside its detail pane, and has no back button. */
  async returnToList(): Promise<void> {
    if (this.device.viewport.width < TABLET_MIN_WIDTH) {
      await this.press('common.back');
    }
  }

  async switchConversation(contactName: string): Promise<void> {
    await this.returnToList();
    await this.fill('inbox.search', contactName);
    await this.waitForIdleDom();
    await this.press(new RegExp(`^${contactName}`));
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }
}
