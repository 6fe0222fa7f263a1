const SYNODIC_MONTH_DAYS = 29.53;

/** Keeps a thin crescent visible on the first and last days of the month. */
const MIN_ILLUMINATED_FRACTION = 0.1;

const WAXING_ROTATION_DEGREES = 20;
const WANING_ROTATION_DEGREES = 160;

export interface MoonPhase {
  /** 0 is a new moon and 1 is a full moon. */
  illuminatedFraction: number;
  /** The clockwise rotation of a moon that is drawn lit on its right side. */
  rotationDegrees: number;
}

export function getMoonPhase(hijriDayOfMonth: number): MoonPhase {
  const cycleFraction = hijriDayOfMonth / SYNODIC_MONTH_DAYS;
  const illuminatedFraction = (1 - Math.cos(2 * Math.PI * cycleFraction)) / 2;
  return {
    illuminatedFraction: Math.max(illuminatedFraction, MIN_ILLUMINATED_FRACTION),
    rotationDegrees: cycleFraction < 0.5 ? WAXING_ROTATION_DEGREES : WANING_ROTATION_DEGREES,
  };
}
