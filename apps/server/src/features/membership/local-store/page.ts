import { PLAN_MONTHS } from '@coaching/core/membership/contract';
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from '@coaching/core/membership/local-store-contract';
import { lastDayOfAccess } from '@coaching/core/membership/period';
import { formatDay } from '@coaching/core/time/format';
import type { Deps } from '../../../deps';
import { html, type Markup } from '../../../http/page';
import { ACTIONS, stateOfOrder, type OrderState } from './actions';
import { nextOutcome, orderOfAccount } from './orders';

const OUTCOME_LABELS: Record<PurchaseOutcome, string> = {
  success: 'Nákup sa podarí',
  cancelled: 'Kupujúci nákup zruší',
  unavailable: 'Obchod bude nedostupný',
};

function summaryOf({ running, status, autoRenew, expiresAt }: OrderState): string {
  const lastDay = formatDay(lastDayOfAccess(expiresAt));
  if (!running) return `Skončilo sa ${lastDay}.`;
  if (status === 'grace') return `Platba zlyhala, ochranná lehota trvá do ${lastDay}.`;
  return autoRenew ? `Obnoví sa ${lastDay}.` : `Zrušené, platí do ${lastDay}.`;
}

const button = (name: string, value: string, label: string): Markup =>
  html`<button name="${name}" value="${value}">${label}</button>`;

function subscriptionPart(state: OrderState): Markup {
  const offered = Object.entries(ACTIONS).filter(([, action]) => action.isOffered(state));
  return html`<p>Plán na ${PLAN_MONTHS[state.plan]} mes. <b>${summaryOf(state)}</b></p>
    <form method="post">${offered.map(([name, { label }]) => button('action', name, label))}</form>`;
}

export async function storePage(deps: Deps, accountId: string): Promise<Markup> {
  const order = await orderOfAccount(deps, accountId);
  const next = await nextOutcome(deps, accountId);
  const otherOutcomes = PURCHASE_OUTCOMES.filter((outcome) => outcome !== next);
  return html`<p>Zastupuje App Store a Google Play a nič neúčtuje. Zmeny sa v aplikácii prejavia hneď.</p>
    <section>
      <h2>Vaše predplatné</h2>
      ${order ? subscriptionPart(stateOfOrder(order, deps.now())) : html`<p>V tomto obchode nemáte žiadne predplatné.</p>`}
    </section>
    <section>
      <h2>Najbližší nákup</h2>
      <p><b>${OUTCOME_LABELS[next]}.</b> Môžete vyskúšať aj iný výsledok:</p>
      <form method="post">
        ${otherOutcomes.map((outcome) => button('outcome', outcome, OUTCOME_LABELS[outcome]))}
      </form>
    </section>`;
}
