const { default: Sequencer } = require('@jest/test-sequencer');

/** Loads the modules that every rendered test uses, and runs for both platforms. */
const CACHE_WARMING_TEST = 'check-01-onboarding';

function getRank({ path, context }) {
  if (path.includes(CACHE_WARMING_TEST)) return 0;
  return context.config.displayName.name === 'node' ? 1 : 2;
}

/**
 * With an empty transform cache, every worker would compile the same React Native modules at once.
 * This order has one worker per platform compile them while the others run the node project.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
  }
};
