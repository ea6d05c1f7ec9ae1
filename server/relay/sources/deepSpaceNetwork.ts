import type { AxiosInstance } from 'axios';
import { XMLParser } from 'fast-xml-parser';

import type { DeepSpaceLink } from '../../../src/api/liveSchemas';
import { DAY_MS, MINUTE_MS } from '../../../src/astronomy/units';
import { type UpstreamClients, UpstreamError, type UpstreamPolicy } from '../upstreamClient';
import { epochMsSchema, readSuccessBody } from '../upstreamHttp';

const CREDIT = 'NASA/JPL DSN Now';

const POLICY: UpstreamPolicy = {
  service: 'deep-space-network',
  ttlMs: MINUTE_MS,
  timeoutMs: 10_000,
  spacingMs: 200,
  queueLimit: 2,
  retryDelayMs: MINUTE_MS,
};

const STATION_IDS = new Map<string | undefined, DeepSpaceLink['stationId']>([
  ['gdscc', 'goldstone'],
  ['mdscc', 'madrid'],
  ['cdscc', 'canberra'],
]);

/** Codes of tests and of ground activities, such as radar and radio astronomy. */
const NON_CRAFT_CODES = new Set('DSN TEST CASS ATOT GBRA GSSR GVRT HCRA RFC VLBI'.split(' '));

/** The parser's ordered form: one key for the tag, holding the children, and `:@` for attributes. */
type OrderedNode = Record<string, unknown>;

interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

function convertToElements(nodes: OrderedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content)
      .filter((entry): entry is [string, OrderedNode[]] => Array.isArray(entry[1]))
      .map(([tag, children]) => ({
        tag,
        attributes: attributes as XmlElement['attributes'],
        children: convertToElements(children),
        text: String(children[0]?.['#text'] ?? ''),
      })),
  );
}

function findElement(elements: XmlElement[], tag: string): XmlElement {
  const element = elements.find((candidate) => candidate.tag === tag);
  if (!element) throw new UpstreamError(`reply has no <${tag}> element`);
  return element;
}

function parseXml(body: string): XmlElement[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return convertToElements(parser.parse(body));
}

/** The feed writes an unknown value as "", "NaN", 0 or -1. */
function findLargestKnownValue(values: (string | number | null | undefined)[]): number | null {
  const knownValues = values.map(Number).filter((value) => value > 0 && Number.isFinite(value));
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/** Merges the dish's active signals into `links`. A target without one is not in contact. */
function addDishLinks(
  links: Map<string, DeepSpaceLink>,
  dish: XmlElement,
  stationId: DeepSpaceLink['stationId'],
): void {
  for (const { tag, attributes } of dish.children) {
    const craftCode = attributes.spacecraft?.toUpperCase();
    if (attributes.active !== 'true' || !craftCode || NON_CRAFT_CODES.has(craftCode)) continue;

    const link = links.get(craftCode);
    const isDownlink = tag === 'downSignal';
    const target = dish.children.find(
      (child) => child.attributes.name?.toUpperCase() === craftCode,
    );
    links.set(craftCode, {
      craftCode,
      craftName: craftCode,
      stationId: link?.stationId ?? stationId,
      isSending: !isDownlink || Boolean(link?.isSending),
      isReceiving: isDownlink || Boolean(link?.isReceiving),
      downlinkBitsPerSec: findLargestKnownValue([
        link?.downlinkBitsPerSec,
        isDownlink ? attributes.dataRate : null,
      ]),
      distanceKm: findLargestKnownValue([
        link?.distanceKm,
        target?.attributes.downlegRange,
        target?.attributes.uplegRange,
      ]),
    });
  }
}

export function createDeepSpaceNetworkClient(
  http: AxiosInstance,
): UpstreamClients['deepSpaceNetwork'] {
  return {
    policy: POLICY,
    async fetchSnapshot({ nowMs, signal }) {
      const response = await http.get<string>('/dsn/data/dsn.xml', { signal });
      const { children } = findElement(parseXml(readSuccessBody(response, nowMs)), 'dsn');
      const observedAtMs = epochMsSchema.parse(Number(findElement(children, 'timestamp').text));

      // A dish is a sibling of its station, and belongs to the station before it.
      const links = new Map<string, DeepSpaceLink>();
      let stationId: DeepSpaceLink['stationId'] | undefined;
      for (const element of children) {
        if (element.tag === 'station') stationId = STATION_IDS.get(element.attributes.name);
        if (element.tag === 'dish' && stationId) addDishLinks(links, element, stationId);
      }
      return { observedAtMs, credit: CREDIT, data: { links: [...links.values()] } };
    },
  };
}

export function createCraftNamesClient(http: AxiosInstance): UpstreamClients['craftNames'] {
  return {
    policy: { ...POLICY, ttlMs: DAY_MS, retryDelayMs: 30 * MINUTE_MS },
    async fetchSnapshot({ nowMs, signal }) {
      const response = await http.get<string>('/dsn/config.xml', { signal });
      const config = findElement(parseXml(readSuccessBody(response, nowMs)), 'config');
      const names = findElement(config.children, 'spacecraftMap').children.flatMap(
        ({ attributes: { name, friendlyName } }) =>
          name && friendlyName ? [[name.toUpperCase(), friendlyName]] : [],
      );
      return { observedAtMs: nowMs, credit: CREDIT, data: Object.fromEntries(names) };
    },
  };
}
