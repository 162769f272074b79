import type {Page} from '@playwright/test';
import {collections, readQuery} from '../../../dev/emulatorAdmin';
import {createOrder} from '../../../dev/factories/orders';
import {createCustomer, createDriver} from './accounts';

export async function createChatParticipants() {
  const customer = await createCustomer();
  const driver = await createDriver();
  const order = await createOrder({customer, driver, status: 'assigned'});
  return {customer, driver, order};
}

/** Presses the card of an unfinished order on the customer's Home. */
export async function resumeOrder(page: Page, serviceName = 'Delivery') {
  await page.getByRole('button', {name: `${serviceName} To `}).click();
}

export async function openChat(page: Page) {
  await page.getByRole('button', {name: 'Chat'}).click();
}

export async function submitMessage(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export function getBubble(page: Page, text: string) {
  return page.getByRole('article', {name: text});
}

/** Every message on the server, oldest first. */
export async function readMessageTexts() {
  const messages = await readQuery(collections.messages.orderBy('sentAt'));
  return messages.map(message => message.text);
}
