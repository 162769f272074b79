import {createAgent, createDriver, expect, test} from '../support';

async function openApproval(openApp) {
  const driverPage = await openApp(await createDriver({approved: false}));
  await expect(driverPage.getByText('Waiting for approval')).toBeVisible();
  const agentPage = await openApp(await createAgent());
  await agentPage.getByRole('tab', {name: 'Reviews'}).click();
  await agentPage.getByRole('radio', {name: 'New captains'}).click();
  return {driverPage, agentPage};
}

test('an agent’s approval ends the driver’s wait live', async ({openApp}) => {
  const {driverPage, agentPage} = await openApproval(openApp);

  await agentPage.getByRole('button', {name: 'Approve'}).click();

  await expect(driverPage.getByRole('switch', {name: 'Online'})).toBeEnabled();
});

test('a rejected driver is told so', async ({openApp}) => {
  const {driverPage, agentPage} = await openApproval(openApp);

  await agentPage.getByRole('button', {name: 'Reject'}).click();
  await agentPage
    .getByRole('textbox', {name: 'Reason'})
    .fill('The plate is not readable');
  await agentPage.getByRole('button', {name: 'Reject captain'}).click();

  await expect(
    driverPage.getByRole('heading', {name: 'Not approved'}),
  ).toBeVisible();
});
