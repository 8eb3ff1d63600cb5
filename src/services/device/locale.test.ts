import { getDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'de', regionCode: 'CH', decimalSeparator: '.', digitGroupingSeparator: '’' },
    { languageCode: 'fr', regionCode: 'FR', decimalSeparator: ',', digitGroupingSeparator: ' ' },
  ],
  getCalendars: () => [{ uses24hourClock: true }],
}));

describe('getDeviceLocale', () => {
  it('combines the first preferred locale with the clock setting', () => {
    expect(getDeviceLocale()).toEqual({
      languageCode: 'de',
      regionCode: 'CH',
      decimalSeparator: '.',
      groupSeparator: '’',
      uses24HourClock: true,
    });
  });
});
