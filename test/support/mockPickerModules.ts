interface DialogResult {
  action: string;
  timestamp?: number;
}

/** Follows DatePickerModule.java and TimePickerModule.java of the date and time picker library. */
function createPickerModule(confirmAction: string) {
  let resolveDialog: ((result: DialogResult) => void) | undefined;

  function closeDialog(result: DialogResult): boolean {
    const wasOpen = resolveDialog !== undefined;
    resolveDialog?.(result);
    resolveDialog = undefined;
    return wasOpen;
  }

  return {
    /** A call while a dialog is open only updates that dialog, and never settles. */
    open: () => new Promise<DialogResult>((resolve) => (resolveDialog ??= resolve)),
    /** Resolves the pending `open` as a dismissal, as the user's Cancel does. */
    dismiss: async () => closeDialog({ action: 'dismissedAction' }),

    confirm: (timestamp: number) => closeDialog({ action: confirmAction, timestamp }),
    isOpen: () => resolveDialog !== undefined,
  };
}

export const datePickerModule = createPickerModule('dateSetAction');
export const timePickerModule = createPickerModule('timeSetAction');

/** A `jest.mock` factory result for TurboModuleRegistry. The Material pickers are never opened. */
export function mockTurboModuleRegistry() {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const pickerModules: Record<string, object> = {
    RNCDatePicker: datePickerModule,
    RNCTimePicker: timePickerModule,
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
  return {
    ...registry,
    getEnforcing: (name: string) => pickerModules[name] ?? registry.getEnforcing(name),
  };
}
