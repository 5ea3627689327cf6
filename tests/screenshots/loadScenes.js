import fs from 'node:fs';

/** Returns the scenes of every module in scenes/ whose area or name matches `pattern`. */
export function loadScenes(pattern = /./) {
  return fs.readdirSync('tests/screenshots/scenes').flatMap((fileName) => {
    const area = fileName.replace(/\.js$/, '');
    const { scenes = [] } = require(`./scenes/${area}.js`);
    return scenes.filter(({ name }) => pattern.test(name) || pattern.test(area));
  });
}
