import { zodResolver } from '@hookform/resolvers/zod';
import { outstandingQty, type OrderLine, type PurchaseOrder } from '@payables/domain';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useKeptForm, useQueued } from '@/data';
import { useLeaving } from '@/navigation/useLeaving';
import { blankLines, goodsFormSchema, toGoodsReceiptBody, type Direction, type GoodsForm } from '../goodsForm';
import { awaitsGoods } from '../orderLook';

export function useGoodsReceipt(order: PurchaseOrder) {
  const { left, leave } = useLeaving();
  const form = useForm<GoodsForm>({
    resolver: zodResolver(goodsFormSchema(order)),
    defaultValues: {
      direction: awaitsGoods(order) ? 'receive' : 'return',
      lines: blankLines(order),
      reason: '',
      photoId: null,
    },
  });
  const { control, formState, handleSubmit, clearErrors, setError, setValue } = form;
  const { fields, replace } = useFieldArray({ control, name: 'lines' });
  const direction = useWatch({ control, name: 'direction' });
  const isReturn = direction === 'return';
  const movable = (line: OrderLine) => (isReturn ? line.receivedQty : outstandingQty(line));
  const unsaved = formState.isDirty && !left;
  const title = `${isReturn ? 'Return' : 'Delivery'} for ${order.number}`;
  const kept = useKeptForm(form, { pathname: '/order/receive', title, unsaved });
  const unsent = useQueued(['goodsReceipt']).filter(
    ({ body, parked }) => !parked && 'poId' in body && body.poId === order.id,
  );

  const save = handleSubmit(
    (typed) =>
      kept
        .send({
          kind: 'goodsReceipt',
          body: toGoodsReceiptBody(order.id, typed),
          summary: { title, note: order.vendorName },
        })
        .then(
          (recorded) => {
            if (recorded) flash.success(isReturn ? 'Return recorded' : 'Delivery recorded');
            leave();
          },
          (error: unknown) => showFailure(error, setError),
        ),
    ({ lines }) => {
      const aboutAll = lines?.root?.message ?? lines?.message;
      if (aboutAll) flash.error(aboutAll);
    },
  );

  const fillAll = () => {
    replace(order.lines.map((line) => ({ poLineId: line.id, qty: movable(line) || null })));
    clearErrors();
  };

  return {
    control,
    direction,
    isReturn,
    canTurn: awaitsGoods(order) && order.lines.some(({ receivedQty }) => receivedQty > 0),
    turn: (next: Direction) => {
      if (next === direction) return;
      setValue('direction', next);
      replace(blankLines(order));
      clearErrors();
    },
    lines: fields.flatMap(({ id: key, poLineId }, index) => {
      const line = order.lines.find(({ id }) => id === poLineId);
      return line ? [{ key, index, line, movable: movable(line) }] : [];
    }),
    fillAll,
    receiveAll: () => {
      fillAll();
      return save();
    },
    unsaved,
    hasUnsent: unsent.length > 0 && !formState.isSubmitting && !left,
    saving: formState.isSubmitting,
    save,
  };
}
