const { TestEnvironment } = require('jest-environment-node');

// A test sees a copy of `process.env`, so only the environment can change the real time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = 'UTC';
  }
};
