import StyleDictionary from 'style-dictionary';

const styleDictionary = new StyleDictionary({
  source: ['libs/design-tokens/src/tokens.json'],
  platforms: {
    mobile: {
      buildPath: 'libs/design-tokens/src/generated/',
      files: [{ destination: 'tokens.json', format: 'json/nested' }],
    },
  },
});

await styleDictionary.buildAllPlatforms();
