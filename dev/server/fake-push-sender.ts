import type { PushMessage, PushSender } from '../../server/src/push-sender.ts';

export class FakePushSender implements PushSender {
    readonly messages: PushMessage[] = [];

    async send(message: PushMessage): Promise<void> {
        this.messages.push(message);
    }

    getMessagesTo(token: string): PushMessage[] {
        return this.messages.filter(message => message.token === token);
    }
}
