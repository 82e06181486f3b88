import { Outbox } from '@widgets/outbox/Outbox';

export function OutboxScreen() {
    return <Outbox />;
}
