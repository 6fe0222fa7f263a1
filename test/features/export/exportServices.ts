import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeDeviceLocale } from '../../../dev/fakes/deviceLocale';
import { createFakeExportFiles } from '../../../dev/fakes/exportFiles';
import { nodeImages } from '../../support/nodeImages';
import { recordReportedError } from '../../support/reportedErrors';

/** The services that `createExportFile` uses, without React Native. */
export function createExportServices() {
  return {
    clock: createFakeClock(),
    deviceLocale: createFakeDeviceLocale(),
    exportFiles: createFakeExportFiles(),
    images: nodeImages,
    reportError: recordReportedError,
  };
}
