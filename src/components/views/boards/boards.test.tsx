import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';
import { useBoardsStore } from '@/src/store/boardsStore';
import { savePhrase, usePhrasesStore } from '@/src/store/phrasesStore';

import { BoardsScreen } from './BoardsScreen';
import { CustomPhrasesScreen } from './CustomPhrasesScreen';
import { PhraseEditorScreen } from './PhraseEditorScreen';

let adapters;

beforeEach(async () => {
  ({ adapters } = await setUpApp({ isSignedIn: false }));
});

function renderBoards() {
  return renderScreens({
    GuestBoards: BoardsScreen,
    CustomPhrases: CustomPhrasesScreen,
    PhraseEditor: PhraseEditorScreen,
  });
}

async function openOwnPhrases(...phrases) {
  for (const fields of phrases) {
    await savePhrase({
      textAr: '',
      textEn: '',
      vowelledText: '',
      icon: 'pill',
      boardCategory: 'custom',
      ...fields,
    });
  }
  useBoardsStore.setState({ category: 'custom' });
  await renderBoards();
  await pressControl('Edit and order');
}

function getStoredPhrases() {
  return usePhrasesStore.getState().records.map(({ value }) => value);
}

test('a tap calls the speech engine synchronously', async () => {
  await renderBoards();

  fireEvent.press(screen.getByRole('button', { name: 'Water' }));

  expect(adapters.speech.utterances).toMatchObject([{ text: 'I need water' }]);
});

test('signed out, the feminine Arabic form can be chosen and is spoken with vowels', async () => {
  await renderBoards();
  await pressControl('Wording and language');
  await pressControl('Feminine', 'radio');
  await pressControl('Arabic', 'radio');
  await pressControl('Close');
  await pressControl('Core', 'radio');

  await pressControl('I am deaf');

  expect(screen.getByTestId('shown-phrase')).toHaveTextContent('أنا صمّاء');
  expect(adapters.speech.utterances).toMatchObject([{ text: 'أنا صَمّاء' }]);
});

test('without an Arabic voice the text is shown full screen with a hint', async () => {
  adapters.speech.listLanguageTags.mockResolvedValue(['en-US']);
  useBoardsStore.setState({ partnerLanguage: 'ar' });
  await renderBoards();

  await pressControl('Water');

  expect(await screen.findByText(/no Arabic voice/)).toBeOnTheScreen();
});

test('a search without matches starts a new phrase with its text', async () => {
  await renderBoards();
  await pressControl('Search');
  typeText('Search all boards', 'Karak');

  await pressControl('Add a phrase');

  expect(screen.getByLabelText('In English')).toHaveDisplayValue('Karak');
});

test('a blank phrase is refused beside its field', async () => {
  await renderBoards();
  await pressControl('New phrase');
  typeText('In English', '  ');

  await pressControl('Save');

  expect(screen.getByText(/at least one language/)).toBeOnTheScreen();
  expect(getStoredPhrases()).toEqual([]);
});

test("text in the second language clears the first field's error", async () => {
  await renderBoards();
  await pressControl('New phrase');
  await pressControl('Save');

  typeText('In Arabic', 'شاي');

  await waitForElementToBeRemoved(() =>
    screen.queryByText(/at least one language/),
  );
});

test('unsaved input returns when the editor opens again', async () => {
  await renderBoards();
  await pressControl('New phrase');
  typeText('In English', 'Tea');
  await pressControl('Back');

  await pressControl('New phrase');

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('a saved phrase leaves no draft', async () => {
  await renderBoards();
  await pressControl('New phrase');
  typeText('In English', 'Tea');
  await pressControl('Save');

  await pressControl('New phrase');

  expect(screen.queryByDisplayValue('Tea')).toBeNull();
});

test('a phrase moves up', async () => {
  await openOwnPhrases({ textEn: 'Tea' }, { textEn: 'Milk' });

  await pressControl('Move up: Milk');

  expect(getStoredPhrases()).toMatchObject([
    { textEn: 'Milk' },
    { textEn: 'Tea' },
  ]);
});

test('new Arabic text drops the vowelled form of the old text', async () => {
  await openOwnPhrases({ textAr: 'ماء', vowelledText: 'ماءٌ' });
  await pressControl('Edit: ماء');
  typeText('In Arabic', 'دواء');

  await pressControl('Save');

  expect(getStoredPhrases()).toMatchObject([
    { textAr: 'دواء', vowelledText: '' },
  ]);
});
