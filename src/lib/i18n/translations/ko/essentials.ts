import type { essentials as english } from '../en/essentials';

export const essentials: typeof english = {
  title: '현장 필수템',
  commission: {
    title: '제휴 링크 안내',
    message: '이 링크로 구매하면 하루품이 판매처에서 수수료를 받아요.',
  },
  categories: {
    shoes: '안전화',
    gloves: '장갑',
    workwear: '작업복',
    summer: '여름용품',
    other: '기타 장비',
  },
  opensStore: '외부 쇼핑몰로 이동',
  emptyTitle: '아직 상품이 없어요',
  emptyMessage: '다른 분류를 둘러보세요.',
  manage: {
    title: '필수템 관리',
    emptyMessage: '+ 버튼을 눌러 첫 상품을 올려 보세요.',
    moveUp: '%{name} 위로 옮기기',
    moveDown: '%{name} 아래로 옮기기',
    edit: '%{name} 수정',
    delete: '%{name} 삭제',
    deleteTitle: '이 상품을 삭제할까요?',
  },
  form: {
    addTitle: '상품 추가',
    editTitle: '상품 수정',
    category: '분류',
    image: '사진',
    chooseImage: '사진 고르기',
    changeImage: '사진 바꾸기',
    imageRequired: '상품 사진을 골라 주세요.',
    pickFailed: '사진을 불러오지 못했어요. 다른 사진을 골라 주세요.',
    name: '상품 이름',
    nameInvalid: '%{minimum}~%{maximum}자로 적어 주세요.',
    link: '제휴 링크',
    linkInvalid: 'https://로 시작하는 링크만 넣어 주세요.',
    linkTooLong: '링크가 너무 길어요. 쇼핑몰의 단축 링크를 써 주세요.',
    saved: '상품을 저장했어요',
  },
};
