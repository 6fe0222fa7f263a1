import type { WidgetStore } from '@/services/widgetStore';

import { HomeWidget } from '../../modules/home-widget';

export const widgetStore: WidgetStore = {
  write: ({ homeScreen, lockScreen }) => HomeWidget.writeSnapshots(homeScreen, lockScreen),
  clear: () => HomeWidget.deleteSnapshots(),
};
