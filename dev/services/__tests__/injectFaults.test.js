import { createMemoryStore } from '../../createMemoryStore';
import { injectFaults } from '../injectFaults';

function createServices(faults) {
  const controls = createMemoryStore({
    failingCalls: [],
    throwingCalls: [],
    stalledCalls: [],
    ...faults,
  });
  const readText = jest.fn(async path => `text of ${path}`);
  const { files } = injectFaults({ files: { readText } }, controls);
  return { controls, files, readText };
}

test('passes an unlisted call through', async () => {
  const { files } = createServices({ failingCalls: ['files.writeText'] });

  await expect(files.readText('a.json')).resolves.toBe('text of a.json');
});

test('rejects a failing call', async () => {
  const { files } = createServices({ failingCalls: ['files.readText'] });

  await expect(files.readText('a.json')).rejects.toThrow(
    'Injected fault in files.readText.',
  );
});

test('throws synchronously from a throwing call', () => {
  const { files } = createServices({ throwingCalls: ['files.readText'] });

  expect(() => files.readText('a.json')).toThrow(
    'Injected fault in files.readText.',
  );
});

test('does not start a stalled call', () => {
  const { files, readText } = createServices({
    stalledCalls: ['files.readText'],
  });

  files.readText('a.json');

  expect(readText).not.toHaveBeenCalled();
});

test('resumes a stalled call once it is unlisted', async () => {
  const { controls, files } = createServices({
    stalledCalls: ['files.readText'],
  });
  const result = files.readText('a.json');

  controls.setState({ stalledCalls: [] });

  await expect(result).resolves.toBe('text of a.json');
});
