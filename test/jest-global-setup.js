const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Compiles the app's Tailwind classes once, as Metro does for a phone. */
module.exports = async ({ rootDir }) => {
  const outputPath = path.join(rootDir, '.expo/native-test.css');
  execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      ...['--input', 'src/styles/global.css', '--output', outputPath],
    ],
    {
      cwd: rootDir,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  process.env.NATIVE_CSS_PATH = outputPath;
};
