import type {CallableInput} from '@domain/callables';
import {requireAgentId} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';

export async function markCancellationReviewed(
  context: CallContext,
  {cancellationId}: CallableInput<'markCancellationReviewed'>,
): Promise<void> {
  const agentId = await requireAgentId(context);

  await runTransaction(context, async tx => {
    const cancellationRef = tx.cancellations.doc(cancellationId);
    const [cancellation] = await readDocuments(tx, cancellationRef);
    assertFound(cancellation, `cancellationId=${cancellationId}`);
    if (cancellation.reviewedAt === null) {
      updateDocument(tx, cancellationRef, {
        reviewedAt: tx.nowMs,
        reviewedBy: agentId,
      });
    }
  });
}
