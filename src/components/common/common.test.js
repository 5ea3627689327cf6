import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { AppError } from '../../domain/errors';
import { UNDO_TIMEOUT_MS } from '../../domain/limits';
import { useCurrentDate } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import Button from './Button';
import ChipRow from './ChipRow';
import DateField from './DateField';
import ListRow from './ListRow';
import Sheet from './Sheet';
import SwipeableRow from './SwipeableRow';
import TagInput from './TagInput';
import Text from './Text';
import TextField from './TextField';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function StatefulField({ component: Component, initialState, onChange, ...props }) {
  const [value, setValue] = useState(initialState);
  function changeValue(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return <Component value={value} onChange={changeValue} {...props} />;
}

async function renderField(component, initialState, props, dependencyOptions) {
  const onChange = jest.fn();
  await renderWithProviders(
    <StatefulField
      component={component}
      initialState={initialState}
      onChange={onChange}
      {...props}
    />,
    dependencyOptions,
  );
  return onChange;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Button isLoading label="Save" onPress={onPress} />);

    pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('translates an error key', async () => {
    await renderWithProviders(<TextField label="Title" error="validation.titleRequired" />);

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('reveals a password on request', async () => {
    await renderWithProviders(<TextField isSecure label="Password" />);

    pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('ChipRow', () => {
  it('toggles one value of a multiple choice', async () => {
    const options = ['a', 'b'].map((value) => ({ value, label: value }));
    const onChange = await renderField(ChipRow, ['a', 'b'], { options, isMultiple: true });

    fireEvent.press(screen.getByRole('checkbox', { name: 'a', checked: true }));

    expect(onChange).toHaveBeenLastCalledWith(['b']);
  });
});

describe('TagInput', () => {
  const typeTag = (text) => fireEvent.changeText(screen.getByLabelText('Tags'), text);

  it('includes the tag being typed in its value', async () => {
    const onChange = await renderField(TagInput, ['home']);

    typeTag('tr');
    typeTag('trip');

    expect(onChange).toHaveBeenLastCalledWith(['home', 'trip']);
  });

  it('keeps an existing tag that the typed text passes through', async () => {
    const onChange = await renderField(TagInput, ['trip']);

    typeTag('trip');
    typeTag('trips');

    expect(onChange).toHaveBeenLastCalledWith(['trip', 'trips']);
  });

  it('splits pasted text at commas', async () => {
    const onChange = await renderField(TagInput, []);

    typeTag('trip, Trip, work,');

    expect(onChange).toHaveBeenLastCalledWith(['trip', 'work']);
  });

  it('replaces the typed text with a chosen suggestion', async () => {
    const onChange = await renderField(TagInput, [], { knownTags: ['Lisbon'] });
    typeTag('lis');

    pressButton('Add tag Lisbon');

    expect(onChange).toHaveBeenLastCalledWith(['Lisbon']);
  });

  it('keeps an overlong tag in the field and names the limit', async () => {
    await renderField(TagInput, []);
    typeTag('x'.repeat(21));

    fireEvent(screen.getByLabelText('Tags'), 'submitEditing');

    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('x'.repeat(21));
    expect(screen.getByText('A tag can have up to 20 characters')).toBeOnTheScreen();
  });
});

describe('DateField', () => {
  const pickDate = (date) => fireEvent(screen.getByTestId('date-time-picker'), 'change', date);

  async function openPicker(value, platformName) {
    const onChange = await renderField(
      DateField,
      value,
      { label: 'Expires', isClearable: true },
      { platformName },
    );
    pressButton(/^Expires/);
    return onChange;
  }

  it('changes on Done where the picker is inline', async () => {
    const onChange = await openPicker(null, 'ios');

    pickDate('2031-02-01');
    pickDate('2031-03-01');
    pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2031-03-01']]);
  });

  it('changes at once where the picker is a dialog', async () => {
    const onChange = await openPicker(null, 'android');

    pickDate('2031-03-01');

    expect(onChange.mock.calls).toEqual([['2031-03-01']]);
  });

  it.each(['ios', 'android'])('clears its value on %s', async (platformName) => {
    const onChange = await openPicker('2031-03-01', platformName);

    pressButton('Clear');

    expect(onChange.mock.calls).toEqual([[null]]);
  });
});

describe('Sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderWithProviders(
      <>
        <Text>Screen</Text>
        <Sheet isOpen title="Filter" onClose={jest.fn()} />
      </>,
    );

    expect(screen.getByRole('heading', { name: 'Filter' })).toBeOnTheScreen();
    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('exposes only the top one of two stacked sheets', async () => {
    await renderWithProviders(
      <Sheet isOpen title="Quiet hours" onClose={jest.fn()}>
        <DateField mode="time" label="From" value="22:00" onChange={jest.fn()} />
      </Sheet>,
    );

    pressButton(/^From/);

    expect(screen.getByRole('heading')).toHaveTextContent('From');
  });

  it('consumes Android Back to close itself', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderWithProviders(<Sheet isOpen title="Filter" onClose={onClose} />);

    const isConsumed = addListener.mock.lastCall[1]();

    expect([isConsumed, onClose.mock.calls.length]).toEqual([true, 1]);
  });
});

describe('toast', () => {
  function DeleteButton({ onUndo }) {
    const { showToast } = useToast();
    return <Button label="Delete" onPress={() => showToast('Task deleted', { onUndo })} />;
  }

  it('withdraws Undo after the undo timeout', async () => {
    await renderWithProviders(<DeleteButton onUndo={jest.fn()} />);
    jest.useFakeTimers();
    pressButton('Delete');

    act(() => jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('shows why Undo failed', async () => {
    await renderWithProviders(
      <DeleteButton onUndo={() => Promise.reject(new AppError('storage-full', 'No space'))} />,
    );
    pressButton('Delete');

    pressButton('Undo');

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  });
});

describe('SwipeableRow', () => {
  it('offers its actions to screen readers', async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <SwipeableRow
        recyclingKey="a"
        actions={[{ name: 'delete', label: 'Delete', icon: 'trash', onPress }]}
      >
        {(accessibilityProps) => (
          <ListRow title="Row" onPress={jest.fn()} {...accessibilityProps} />
        )}
      </SwipeableRow>,
    );

    fireEvent(screen.getByRole('button', { name: 'Row' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('useCurrentDate', () => {
  const CLOCK_OPTIONS = { nowMs: Date.parse('2027-01-10T23:59:30Z'), timeZone: 'UTC' };

  function CurrentDate() {
    return <Text>{useCurrentDate()}</Text>;
  }

  it('changes at midnight', async () => {
    jest.useFakeTimers();
    const { clock } = await renderWithProviders(<CurrentDate />, CLOCK_OPTIONS);

    clock.advance(30_000);
    act(() => jest.advanceTimersByTime(30_000));

    expect(screen.getByText('2027-01-11')).toBeOnTheScreen();
  });

  it('follows a new time zone on foreground', async () => {
    const { appState, clock } = await renderWithProviders(<CurrentDate />, CLOCK_OPTIONS);

    appState.setState('background');
    clock.setTimeZone('Asia/Tokyo');
    act(() => appState.setState('active'));

    expect(screen.getByText('2027-01-11')).toBeOnTheScreen();
  });
});
