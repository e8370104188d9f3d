// Fails when an exported production bundle contains development or test code.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const exportDirectory = process.argv[2];

for (const platform of ['android', 'ios']) {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);

  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/registerApp.tsx`);
  }
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
