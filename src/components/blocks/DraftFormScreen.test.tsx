import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { object, string } from 'yup';
import { create } from 'zustand';

import { pressControl, typeText } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';
import { useDraftForm } from '@/src/hooks/useDraftForm';

import { DraftFormScreen } from './DraftFormScreen';
import { FormTextField } from './FormTextField';

const useSavedValues = create(() => ({ name: '' }));
const saveValues = jest.fn();
let draft;

function NameForm() {
  const draftForm = useDraftForm({
    savedValues: useSavedValues(),
    schema: object({ name: string().required() }),
    readDraft: () => draft,
    writeDraft: (newDraft) => (draft = newDraft),
  });
  return (
    <DraftFormScreen title="Form" draftForm={draftForm} onSave={saveValues}>
      <FormTextField
        control={draftForm.form.control}
        name="name"
        label="Name"
      />
    </DraftFormScreen>
  );
}

async function openForm() {
  await renderScreens({
    First: () => null,
    Second: () => null,
    Form: NameForm,
  });
  act(() => navigationRef.navigate('Second'));
  act(() => navigationRef.navigate('Form'));
}

beforeEach(async () => {
  await setUpApp();
  draft = undefined;
  useSavedValues.setState({ name: 'Saved' });
  saveValues.mockReset();
});

test('typing the saved value again deletes the draft', async () => {
  await openForm();
  typeText('Name', 'Typed');
  expect(draft).toEqual({ name: 'Typed' });

  typeText('Name', 'Saved');

  expect(draft).toBeUndefined();
});

test('discarding a restored draft shows the saved values', async () => {
  draft = { name: 'Typed' };
  await openForm();

  await pressControl('Discard');

  expect(await screen.findByDisplayValue('Saved')).toBeOnTheScreen();
  expect(draft).toBeUndefined();
});

test('an untouched form follows the saved values', async () => {
  await openForm();

  act(() => useSavedValues.setState({ name: 'Synced' }));

  expect(screen.getByDisplayValue('Synced')).toBeOnTheScreen();
  expect(draft).toBeUndefined();
});

test('an edited form keeps its input when the saved values change', async () => {
  await openForm();
  typeText('Name', 'Typed');

  act(() => useSavedValues.setState({ name: 'Synced' }));

  expect(screen.getByDisplayValue('Typed')).toBeOnTheScreen();
});

test('an invalid form is not saved', async () => {
  await openForm();
  typeText('Name', '');

  await pressControl('Save');

  await screen.findByText(/Some details aren't right/);
  expect(saveValues).not.toHaveBeenCalled();
});

test('a save that ends after going back leaves no second screen', async () => {
  let finishSave;
  saveValues.mockReturnValue(new Promise((resolve) => (finishSave = resolve)));
  await openForm();
  typeText('Name', 'Typed');
  // pressControl would wait for the save.
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(saveValues).toHaveBeenCalled());
  act(() => navigationRef.goBack());

  await act(async () => finishSave());

  expect(navigationRef.getCurrentRoute().name).toBe('Second');
  expect(draft).toBeUndefined();
});
