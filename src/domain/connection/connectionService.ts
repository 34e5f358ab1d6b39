import type { CatalogService } from '../catalog/catalogService';
import { State } from '../observable';
import type { Lifecycle, Network, NetworkKind } from '../ports';

export interface ConnectionState {
  network: NetworkKind;
  /** Whether our server answers, which a network that is up does not promise. */
  online: boolean;
}

interface Deps {
  network: Network;
  lifecycle: Lifecycle;
  catalog: CatalogService;
}

export class ConnectionService {
  readonly state = new State<ConnectionState>({ network: 'unknown', online: true });

  constructor(private readonly deps: Deps) {}

  async open(): Promise<void> {
    const { network, lifecycle } = this.deps;
    this.takeNetwork(await network.current());
    network.onChange((kind) => {
      this.takeNetwork(kind);
      if (kind !== 'none') void this.check();
    });
    lifecycle.onChange((state) => {
      if (state === 'foreground') void this.check();
    });
  }

  /** Syncs the catalog, whose reply is the proof that the server is there. Never rejects. */
  async check(): Promise<boolean> {
    const online = await this.deps.catalog.sync().then(
      () => true,
      () => false,
    );
    this.state.patch({ online });
    return online;
  }

  private takeNetwork(network: NetworkKind): void {
    this.state.patch(network === 'none' ? { network, online: false } : { network });
  }
}
