import { screen } from '@testing-library/react-native';

import { gratitude } from '@/i18n/catalogs/gratitude';

import { openApp, openTab, press } from '../support/app';

function expectPlaceholdersFrom(prompts) {
  const placeholders = screen
    .getAllByLabelText(/good thing$/)
    .map((input) => input.props.placeholder);
  expect(prompts.filter((prompt) => placeholders.includes(prompt))).toHaveLength(3);
}

test('the gratitude placeholders are neutral by default', async () => {
  await openApp();

  await press(/Today’s gratitude/);

  expectPlaceholdersFrom(gratitude.en.prompts.neutral);
});

test('turning on faith prompts shows faith-positive placeholders', async () => {
  await openApp();
  await openTab('Settings');
  await press('Faith prompts for gratitude', 'switch');

  await openTab('Today');
  await press(/Today’s gratitude/);

  expectPlaceholdersFrom(gratitude.en.prompts.faith);
});
