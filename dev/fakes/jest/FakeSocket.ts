import { EventEmitter } from 'node:events';

type Responder = (payload: never) => unknown;

/** The part of a Socket.IO client that the app uses, with the test acting as the server. */
export class FakeSocket extends EventEmitter {
  connected = false;
  active = true;
  readonly sentEvents: { name: string; payload: unknown }[] = [];
  private readonly catchAllListeners: ((
    name: string,
    payload: unknown,
  ) => void)[] = [];

  constructor(
    readonly url: string,
    private readonly responders: Map<string, Responder>,
  ) {
    super();
  }

  connect(): this {
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect(reason: string = 'io client disconnect'): this {
    this.connected = false;
    this.emit('disconnect', reason);
    return this;
  }

  onAny(listener: (name: string, payload: unknown) => void): this {
    this.catchAllListeners.push(listener);
    return this;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(name: string, payload: unknown): Promise<unknown> {
    this.sentEvents.push({ name, payload });
    return (
      (await this.responders.get(name)?.(payload as never)) ?? { data: null }
    );
  }

  /** Delivers a server event to the app. */
  receiveEvent(name: string, payload: unknown): void {
    this.catchAllListeners.forEach((listener) => listener(name, payload));
    this.emit(name, payload);
  }
}
