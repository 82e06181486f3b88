import { EmptyState, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function EmptyPreview() {
    const { t } = useTranslation('editors');
    return <EmptyState illustration="search" title={t('emptyPreview.title')} message={t('emptyPreview.message')} />;
}

interface ContentPreviewProps {
    title: string;
    cover?: ReactNode;
    children: ReactNode;
}

/** A guide, video or page under its title. Without `children` it renders `EmptyPreview`. */
export function ContentPreview({ title, cover, children }: ContentPreviewProps) {
    if (!children) return <EmptyPreview />;
    return (
        <>
            {cover}
            {title.trim() !== '' && (
                <Text variant="heading" role="heading" className="mt-2">
                    {title}
                </Text>
            )}
            {children}
        </>
    );
}
