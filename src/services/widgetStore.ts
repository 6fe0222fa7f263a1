/** The JSON text of the two snapshot files. */
export interface WidgetFiles {
  homeScreen: string;
  lockScreen: string;
}

export interface WidgetStore {
  /** Replaces each file atomically, then reloads the widgets. */
  write(files: WidgetFiles): Promise<void>;
  clear(): Promise<void>;
}
