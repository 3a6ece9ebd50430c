from fastapi import APIRouter, Depends

from app.accounts.dependencies import require_role
from app.accounts.models import Role
from app.admin.routes import products, register_imports, rules, sections, substances, vocabulary

router = APIRouter(
    prefix="/admin", tags=["admin"], dependencies=[Depends(require_role(Role.EDITOR))]
)
router.include_router(substances.router)
router.include_router(products.router)
router.include_router(sections.router)
router.include_router(rules.router)
router.include_router(vocabulary.router)
router.include_router(register_imports.router)
