import '@covey/test/native/mockNativeLibraries';
import { localizationModule } from '@covey/test/native/systemModules';
import { getDeviceInfo } from './deviceInfo';

it('converts the first weekday to an index that starts at 0 for Sunday', () => {
  localizationModule.getCalendars.mockReturnValueOnce([{ uses24hourClock: true, firstWeekday: 2 }]);

  expect(getDeviceInfo().getLocaleSettings()).toEqual({
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it('defaults to Sunday and a 12-hour clock when the calendar reports neither', () => {
  localizationModule.getCalendars.mockReturnValueOnce([
    { uses24hourClock: null, firstWeekday: null },
  ]);

  expect(getDeviceInfo().getLocaleSettings()).toMatchObject({
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

it('names an iOS device by its kind', () => {
  expect(getDeviceInfo()).toMatchObject({ platform: 'ios', deviceName: 'iPhone' });
});
