import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { html, type Markup } from '@/lib/markup';
import { MARK, MOOD_FACE_OUTLINE, MOOD_FACE_STROKE_WIDTH, MOOD_FACES } from '@/theme/artwork';
import { getMoodColor, type Colors } from '@/theme/colors';

// All artwork is SVG, because a print renderer may omit CSS backgrounds.

const ARCH = 'M10 300V130C10 70 70 45 120 8c50 37 110 62 110 122v170z';
const ARCH_FRAME = 'M2 308V130C2 65 66 40 120-2c54 42 118 67 118 132v178z';
const HEART = 'M24 34S13 28 13 20.5a6 6 0 0 1 11-3.3 6 6 0 0 1 11 3.3C35 28 24 34 24 34z';
const STAR = 'M12 1l3.2 7.3 7.8.8-5.9 5.3 1.7 7.8-6.8-4-6.8 4 1.7-7.8L1 9.1l7.8-.8z';

function renderFaceSymbol(score: MoodScore, colors: Colors): Markup {
  const { features, filledFeatures } = MOOD_FACES[score];
  return html`<symbol id="mood${score}" viewBox="0 0 48 48">
    <path d="${MOOD_FACE_OUTLINE}" fill="${getMoodColor(colors, score)}" />
    <g
      stroke="${colors.onMood}"
      stroke-width="${MOOD_FACE_STROKE_WIDTH}"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      <path d="${features}" fill="none" />
      <path d="${filledFeatures}" fill="${colors.onMood}" />
    </g>
  </symbol>`;
}

/** Defines the symbols that `renderBadge` refers to. */
export function renderSymbols(colors: Colors): Markup {
  return html`<svg class="symbols">
    ${MOOD_SCORES.map((score) => renderFaceSymbol(score, colors))}
    <symbol id="gratitude" viewBox="0 0 48 48">
      <path d="${MOOD_FACE_OUTLINE}" fill="${colors.accentSoft}" />
      <path d="${HEART}" fill="${colors.accent}" />
    </symbol>
    <symbol id="entry" viewBox="0 0 48 48">
      <path d="${MOOD_FACE_OUTLINE}" fill="${colors.primarySoft}" />
      <path
        d="M15 17h18M15 24h18M15 31h18"
        stroke="${colors.primary}"
        stroke-width="${MOOD_FACE_STROKE_WIDTH}"
        stroke-linecap="round"
      />
    </symbol>
  </svg>`;
}

export function renderBadge(symbolId: `mood${MoodScore}` | 'gratitude' | 'entry'): Markup {
  return html`<svg class="badge"><use href="#${symbolId}" /></svg>`;
}

export function renderStar(colors: Colors, label: string): Markup {
  return html`<svg class="star" viewBox="0 0 24 24" role="img" aria-label="${label}">
    <path d="${STAR}" fill="${colors.accent}" />
  </svg>`;
}

/** The app mark in the sky over dunes, seen through an arch. */
export function renderCoverArtwork(colors: Colors): Markup {
  const { cx, cy, r } = MARK.pearl;
  return html`<svg class="artwork" viewBox="0 -4 240 314">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.skyTop}" />
      <stop offset="0.85" stop-color="${colors.skyBottom}" />
    </linearGradient>
    <path d="${ARCH_FRAME}" fill="none" stroke="${colors.markCrescent}" />
    <path d="${ARCH}" fill="url(#sky)" />
    <path d="M10 238c34-20 66-22 104-6s76 22 116 14v54H10z" fill="${colors.duneFar}" />
    <path d="M10 262c44 16 80 14 120-2s70-16 100-6v46H10z" fill="${colors.duneNear}" />
    <g transform="translate(48 68) scale(1.5)">
      <path d="${MARK.crescent}" fill="${colors.markCrescent}" />
      <circle cx="${cx}" cy="${cy}" r="${r}" fill="${colors.onSky}" />
    </g>
  </svg>`;
}
