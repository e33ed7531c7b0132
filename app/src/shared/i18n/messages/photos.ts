import type { Messages } from '../messageTypes';

export const photoMessages = {
  title: ['Фото', 'Photos'],
  add: ['Добавить фото', 'Add a photo'],
  remove: ['Убрать фото', 'Remove the photo'],
  camera: ['Сфотографировать', 'Take a photo'],
  library: ['Выбрать из галереи', 'Choose from the gallery'],
  cameraDenied: ['Нет доступа к камере', 'No access to the camera'],
  position: ['Фото %{index} из %{total}', 'Photo %{index} of %{total}'],
  previous: ['Предыдущее фото', 'Previous photo'],
  next: ['Следующее фото', 'Next photo'],
  uploading: ['Отправляем фото', 'Uploading photos'],
} satisfies Messages;
