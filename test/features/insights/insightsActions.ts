import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Transaction } from '@/db/write';
import { addDays } from '@/domain/day';
import type { MoodScore } from '@/domain/records';

import { flushPendingWork, openApp, openTab } from '../../support/app';
import { addMoodLog } from '../../support/records';

export const PLOT_WIDTH = 300;

type Element = ReturnType<typeof screen.getByText>;

/** Each log has a note such as "Day 1, score 2". */
export function insertLogs(...logs: [daysAgo: number, score: MoodScore, ...tagNames: string[]][]) {
  return async (transaction: Transaction) => {
    for (const [daysAgo, score, ...tagNames] of logs) {
      const day = addDays(transaction.now.day, -daysAgo);
      const note = `Day ${daysAgo}, score ${score}`;
      await addMoodLog(transaction, { day, score, tagNames, note });
    }
  };
}

export const insertThreeLogs = insertLogs([29, 2], [0, 4], [0, 5]);

/** The notes of `insertLogs` that are on the screen, sorted and without repeats. */
export function listShownNotes() {
  const notes = screen.queryAllByText(/^Day \d+, score \d$/).map(getText);
  return [...new Set(notes)].sort();
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

export async function openInsights(options: Parameters<typeof openApp>[0]) {
  await openApp(options);
  await openTab(options?.settings?.language === 'ar' ? 'التحليلات' : 'Insights');
}

export async function touchTrend(testId: string, events: object[]) {
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
  await flushPendingWork();
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushPendingWork();
}

export const tapTrend = (x: number, y = 60) =>
  touchTrend('trendTap', [{ state: State.ACTIVE, x, y }]);

/** Runs the capture phase of a touch on `element`, from the root down, as React Native does. */
export async function startTouch(element: Element) {
  const handlers = [];
  for (let node: Element | null = element; node; node = node.parent) {
    if (typeof node.type === 'string')
      handlers.unshift(node.props.onStartShouldSetResponderCapture);
  }
  handlers.forEach((handler) => handler?.({ nativeEvent: { touches: [] } }));
  await flushPendingWork();
}
