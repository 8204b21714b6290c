from dev.seed import product_pictures as pictures
from dev.seed.accounts import SeedMembers
from harupum.core.extensions import db
from harupum.essentials.models import EssentialCategory, EssentialItem
from harupum.images.storage import store_image

_PRODUCTS_BY_CATEGORY = {
    EssentialCategory.SHOES: (
        ("가벼운 4인치 안전화", pictures.draw_boot, "#8A5A33"),
        ("못 찔림 방지 6인치 안전화", pictures.draw_boot, "#4A5568"),
        ("충격 흡수 쿠션 깔창", pictures.draw_insoles, "#3C8DBC"),
    ),
    EssentialCategory.GLOVES: (
        ("반코팅 목장갑 10켤레", pictures.draw_glove, "#D64541"),
        ("터치 되는 물류용 코팅 장갑", pictures.draw_glove, "#5F6D7E"),
        ("겨울용 기모 방한 장갑", pictures.draw_glove, "#E8892B"),
    ),
    EssentialCategory.WORKWEAR: (
        ("야간 반사 안전 조끼", pictures.draw_vest, "#F47B20"),
        ("잘 늘어나는 카고 작업 바지", pictures.draw_trousers, "#34495E"),
    ),
    EssentialCategory.SUMMER: (
        ("자외선 차단 쿨토시", pictures.draw_sleeves, "#7CC4E8"),
        ("아이스팩 넣는 얼음 조끼", pictures.draw_vest, "#2E6FBA"),
        ("보냉 물병 1L", pictures.draw_bottle, "#287B5F"),
    ),
    EssentialCategory.OTHER: (("턱끈 달린 경량 안전모", pictures.draw_helmet, "#F2B705"),),
}


def seed_essentials(_members: SeedMembers) -> None:
    for category, products in _PRODUCTS_BY_CATEGORY.items():
        for index, (name, draw_product, color) in enumerate(products):
            item = EssentialItem(
                category=category,
                name=name,
                image_file_name=store_image(pictures.render_picture(draw_product, color)),
                affiliate_url=f"https://example.com/{category}/{index + 1}",
                sort_order=index,
            )
            db.session.add(item)
