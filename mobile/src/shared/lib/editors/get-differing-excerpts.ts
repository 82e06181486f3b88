const CONTEXT_WORD_COUNT = 6;

function countEqualWords(firstWords: string[], secondWords: string[]): number {
    const index = firstWords.findIndex((word, wordIndex) => word !== secondWords[wordIndex]);
    return index === -1 ? firstWords.length : index;
}

/** Both texts without the long start and end that they share, so that the difference is on the screen. */
export function getDifferingExcerpts(firstText: string, secondText: string): [string, string] {
    // Each word keeps the space that follows it.
    const [firstWords, secondWords] = [firstText.match(/\S+\s*/g) ?? [], secondText.match(/\S+\s*/g) ?? []];
    const prefixCount = countEqualWords(firstWords, secondWords);
    const suffixCount = countEqualWords(
        firstWords.slice(prefixCount).reverse(),
        secondWords.slice(prefixCount).reverse()
    );

    // A cut removes at least as many words as it leaves, so a short text stays whole.
    const getCutCount = (count: number) => (count < 2 * CONTEXT_WORD_COUNT ? 0 : count - CONTEXT_WORD_COUNT);
    const [startCutCount, endCutCount] = [getCutCount(prefixCount), getCutCount(suffixCount)];

    function createExcerpt(words: string[]): string {
        const excerpt = words
            .slice(startCutCount, words.length - endCutCount)
            .join('')
            .trim();
        return `${startCutCount > 0 ? '… ' : ''}${excerpt}${endCutCount > 0 ? ' …' : ''}`;
    }
    return [createExcerpt(firstWords), createExcerpt(secondWords)];
}
