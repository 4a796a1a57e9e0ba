import { NativeModules } from 'react-native';
import configureBabel from '../../../babel.config';
import { getApiUrl } from '../apiUrl';

function setApiUrl(apiUrl) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    WHORL_API_URL: apiUrl,
  });
}

const configureRelease = () =>
  configureBabel({ env: name => name === 'production' });

test('uses WHORL_API_URL when it is set', () => {
  setApiUrl('https://api.whorl.example');

  expect(getApiUrl()).toBe('https://api.whorl.example');
});

test.each([
  ['http://localhost:8081/index.bundle', 'http://localhost:8000'],
  ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:8000'],
  ['file:///Whorl.app/main.jsbundle', 'http://localhost:8000'],
])('derives the debug address of a bundle from %s', (scriptURL, expected) => {
  setApiUrl(undefined);
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getApiUrl()).toBe(expected);
});

test.each([
  undefined,
  '',
  'http://api.whorl.example',
  'api.whorl.example',
  'https://api.whorl.example/',
])('refuses a release bundle when WHORL_API_URL is %p', apiUrl => {
  setApiUrl(apiUrl);

  expect(configureRelease).toThrow('requires WHORL_API_URL');
});

test('accepts a release address with a port and a path', () => {
  setApiUrl('https://whorl.example:8443/api');

  expect(configureRelease).not.toThrow();
});
