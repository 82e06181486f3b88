import { Skeleton, SkeletonRows } from '@shared/ui';

export function ResultSkeleton() {
    return (
        <>
            <Skeleton className="h-36" />
            <SkeletonRows rowCount={4} />
        </>
    );
}
