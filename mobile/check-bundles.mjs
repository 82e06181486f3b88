// Exports the production entry for iOS and Android, then checks the size and the sources of each bundle.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
// A source map names each source by its path from the workspace root.
const ENTRY_SOURCE = '/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server)\/|node_modules\/react-native-web\//;

const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

for (const platform of PLATFORMS) {
    const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
    const byteCount = statSync(bundlePath).size;
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));

    if (!sources.includes(ENTRY_SOURCE)) {
        throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}, so FORBIDDEN_SOURCE_PATTERN cannot match`);
    }
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    if (byteCount > MAX_BYTECODE_BYTES) {
        throw new Error(`The ${platform} bytecode is ${byteCount} bytes; MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}`);
    }
    console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);
}
