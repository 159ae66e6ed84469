// A user of the whole app on a Jest phone preset. `e2e/browserUser.js` has the same methods.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  getDefaultNormalizer,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Profiler } from 'react';
import { AppState, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import App from '../app/App';
import { ARC, pointAt } from '../features/dashboard/dial/arc';
import { useQuestion } from '../shared/services/questions';
import { usePlanStore } from '../store/planStore';
import { device } from './device';

const MOVES = 12;
const FRAME_MS = 17;
const HIDDEN_TOO = { includeHiddenElements: true };

/** Called for each React commit of the app. */
export const onCommit = jest.fn();

export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function fire(element, event, ...data) {
  await act(async () => void fireEvent(element, event, ...data));
  await settle();
}

/** Presses Android's Back button, which goes to the newest listener that takes it. */
export async function pressSystemBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

/** Tells the app that it is now 'active', 'inactive' or in the 'background'. */
export async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export const layOut = (element, layout) =>
  fire(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...layout } } });

/**
 * Puts a finger down, through the events that native code sends. gesture-handler's own helper
 * always lifts the finger, so it cannot test what is true in mid-drag.
 */
export async function touchDown({ handlerTag }, start) {
  let last = start;
  async function send(name, event) {
    await act(async () =>
      DeviceEventEmitter.emit(name, { handlerTag, velocityX: 0, ...last, ...event }),
    );
    await settle(FRAME_MS);
  }
  const change = (oldState, state) => send('onGestureHandlerStateChange', { oldState, state });

  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  return {
    async moveTo(point) {
      last = point;
      await send('onGestureHandlerEvent', { state: State.ACTIVE });
    },
    async lift(state = State.END) {
      await change(State.ACTIVE, state);
      await settle(600);
    },
  };
}

export const onArc = (fraction) => pointAt(fraction, ARC.radius);
export const touchDial = (point) => touchDown(getByGestureTestId('dial'), point);

// Jest does not apply animated styles and props. Reanimated keeps them beside the element's own.
export const opacityOf = (element) => getAnimatedStyle(element).opacity;
const isHost = (node, testID) => typeof node.type === 'string' && node.props.testID === testID;
const isCovered = (node) => isHost(node, 'live-resting') && opacityOf(node) === 0;
const coverText = (cover) =>
  opacityOf(cover) === 1 ? cover.props.jestAnimatedProps.value.text : '';

function closest(node, test) {
  return !node || test(node) ? node : closest(node.parent, test);
}

/** The outline that a live path has now. */
export const outlineOf = (testID) =>
  closest(screen.getByTestId(testID, HIDDEN_TOO), ({ props }) => props.jestAnimatedProps).props
    .jestAnimatedProps.value.d;

/** An element's text as a person sees it: in mid-drag, covers stand in for resting text. */
function seenText(node) {
  if (typeof node === 'string') return node;
  if (isHost(node, 'live-cover')) return coverText(node);
  return isCovered(node) ? '' : node.children.map(seenText).join('');
}

const tidy = getDefaultNormalizer();
const isMatch = (seen, text) => (typeof text === 'string' ? seen === tidy(text) : text.test(seen));

const showing = (text) => [
  ...screen.queryAllByText(text).filter((node) => !closest(node, isCovered)),
  ...screen
    .queryAllByTestId('live-cover', HIDDEN_TOO)
    .filter((cover) => coverText(cover) && isMatch(tidy(coverText(cover)), text)),
];

const field = (label) => screen.getByLabelText(label);

const sliderOf = (label) => within(field(`${label} slider`)).getByTestId('slider', HIDDEN_TOO);

/** Sends one of the native slider's events: SlidingStart, ValueChange or SlidingComplete. */
export const slide = (label, event, value) =>
  fire(sliderOf(label), `rNCSlider${event}`, { nativeEvent: { value } });

/** The control nearest to the user: in the open sheet if there is one, and else the last drawn. */
function control(name) {
  const [sheet] = screen.UNSAFE_queryAllByType(Modal);
  const scope = sheet ? within(sheet) : screen;
  const found = scope
    .getAllByLabelText(name)
    .filter(({ props }) => ['button', 'tab', 'radio', 'switch'].includes(props.role));
  return found.at(-1);
}

export const user = {
  field,
  control,

  async launch(saved = {}) {
    device.storage.fill(saved);
    await user.restart();
  },
  /** Starts on a screen of the bottom bar, or on Settings. It is far quicker: no Dashboard is drawn. */
  async launchOn(route, saved) {
    device.firstRoute = route;
    await user.launch(saved);
    device.firstRoute = null;
  },
  async restart() {
    if (screen.isDetached === undefined) screen.unmount();
    usePlanStore.setState(usePlanStore.getInitialState(), true);
    useQuestion.setState(null, true);
    render(
      <Profiler id="app" onRender={onCommit}>
        <App />
      </Profiler>,
    );
    await settle();
    await settle();
  },
  /** Brings the app back to the front at another time. */
  async comeBackAt(moment) {
    jest.setSystemTime(new Date(moment));
    await setAppState('active');
  },
  /** Every phone test is offline: `phoneSetup.js` fails it on any network call. */
  goOffline() {},
  stored: () => device.storage.values(),

  tap: (name) => fire(control(name), 'press'),
  choose: (group, name) => fire(within(screen.getByLabelText(group)).getByLabelText(name), 'press'),
  async open(name) {
    await user.tap('Open menu');
    // The drawer shows itself through an animated prop, which Jest does not apply.
    const menu = screen.getByLabelText('Menu', HIDDEN_TOO);
    expect(menu).toHaveProp('aria-hidden', false);
    await fire(within(menu).getByLabelText(name, HIDDEN_TOO), 'press');
  },
  async type(label, text) {
    await fire(field(label), 'focus');
    await fire(field(label), 'changeText', text);
  },
  async enter(label, text) {
    await user.type(label, text);
    await user.leave(label);
  },
  leave: (label) => fire(field(label), 'blur'),
  paste: (label, text) => user.type(label, text),
  /**
   * Taps a field, which selects a number whole. Unless `selection` is null, it then puts the caret at
   * a place or selects `[from, to]`. It presses keys one by one, fails if the app ever rewrites the
   * text under the caret, and returns the text.
   */
  async edit(label, selection, keys) {
    await fire(field(label), 'focus');
    let text = field(label).props.value;
    const ends = selection ?? TextInput.prototype.setSelection.mock.lastCall;
    let [from, to = from] = [ends].flat().map((end) => Math.min(end, text.length));
    for (const key of keys) {
      const typed = key === 'Backspace' ? '' : key;
      if (!typed && from === to) from = Math.max(0, from - 1);
      text = text.slice(0, from) + typed + text.slice(to);
      to = from += typed.length;
      await fire(field(label), 'changeText', text);
      expect(field(label).props.value).toBe(text);
    }
    return text;
  },
  /** `time` is the local time of day that the system's picker happens to attach. */
  pickBirthDate: (day, time) => user.pickDay('Birth date', day, time),
  async pickDay(label, day, time = '00:30') {
    const date = new Date(`${day}T${time}`);
    await user.tap(label);
    if (Platform.OS === 'ios') {
      await fire(screen.getByTestId('day-wheels'), 'valueChange', {}, date);
      await user.tap('Done');
    } else {
      await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
      await settle();
    }
  },

  async holdDial(from, to) {
    const finger = await touchDial(onArc(from));
    for (let move = 1; move <= MOVES; move++)
      await finger.moveTo(onArc(from + ((to - from) * move) / MOVES));
    return finger.lift;
  },
  async holdSlider(label, from, to) {
    const send = (event, share) =>
      slide(label, event, Math.round(share * sliderOf(label).props.maximumValue));
    await send('SlidingStart', from);
    await send('ValueChange', (from + to) / 2);
    await send('ValueChange', to);
    return () => send('SlidingComplete', to);
  },
  async swipeRow(name) {
    let node = control(name);
    while (node.type !== GestureDetector || node.props.gesture.handlerName !== 'PanGestureHandler')
      node = node.parent;
    const finger = await touchDown(node.props.gesture, { translationX: 0 });
    await finger.moveTo({ translationX: -160 });
    await finger.lift();
  },
  async exportSnapshot() {
    await user.tap('Export snapshot');
    await layOut(screen.getByTestId('snapshot', HIDDEN_TOO), {
      width: 390,
      height: 480,
    });
    return shareAsync.mock.lastCall?.[0].split('/').at(-1);
  },

  has: (text) => showing(text).length > 0,
  sees(text) {
    // With no match, the query fails with a picture of the screen.
    if (!user.has(text)) screen.getAllByText(text);
    expect(showing(text)[0]).toBeOnTheScreen();
  },
  lacks: (text) => expect(showing(text)).toHaveLength(0),
  reads(testID, text) {
    const seen = tidy(seenText(screen.getByTestId(testID)));
    if (typeof text === 'string') expect(seen).toBe(tidy(text));
    else expect(seen).toMatch(text);
  },
  holds(label, text) {
    const covered = closest(field(label), isCovered);
    if (!covered) return expect(field(label)).toHaveDisplayValue(text);
    return expect(seenText(closest(covered.parent, ({ type }) => type === 'View'))).toBe(text);
  },
};

/** Registers journeys, the checks that also run in the browser, as Jest tests. */
export function runJourneys(journeys) {
  for (const [name, journey] of Object.entries(journeys)) test(name, () => journey(user, expect));
}
