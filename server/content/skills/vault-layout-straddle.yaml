name: Layout straddle vault
japaneseName: 開脚伸身跳び
japaneseReading: かいきゃくしんしんとび
taskGroup: counter-rotation-vaults
position: 4
stage: secondary
preparatorySkillIds: [vault-straddle]
explanation: >-
  Layout means that your body stays stretched instead of folding. Your coach sets the board
  further from the box, so a fast run gives you time to fly. Swing your legs up behind you until
  you are almost flat when your hands land. Then push down sharply. The push stops your legs
  rising and sends your chest up. Open your legs into a star with your hips still straight, and
  bring them together again before you reach the mat.
keyPoints:
  - text: Swing your legs up behind you as you fly.
    keyframe: legs swing
  - text: Be flat like a plank when your hands land.
    keyframe: level body
  - text: Push down sharply at the far end.
    keyframe: push
  - text: Lift your chest into a star, with straight hips.
    keyframe: chest up
  - text: Join your legs in time for a springy landing.
    keyframe: soft landing
feelCues: ['Fly, tap, star', Long from fingers to toes, My chest bounces up]
commonMistakes:
  - symptom: Your legs hang down and you fold over the box.
    correction: Punch the board harder, and swing your heels a little higher each time.
    remedialSkillId: vault-straddle
  - symptom: Your feet are still apart when you land.
    correction: Start closing your legs as soon as you begin to come down.
    remedialSkillId: vault-jump-off
safetyNote: >-
  Let your coach move the board back a little at a time. Swinging your legs much higher than your
  head can tip you over head first.
requiresInstructor: true
quiz:
  - prompt: What does layout mean?
    options: [A curled body, 'A turning, twisting body', A stretched body]
    correctIndex: 2
    reason: You keep one long line from shoulders to toes.
  - prompt: How is your body when your hands land?
    options: [Almost flat, Upright, Upside down]
    correctIndex: 0
    reason: The swing lifts your feet about as high as your shoulders.
  - prompt: Why is the board further away?
    options: [To slow your run, To give time to fly, To make the bounce softer]
    correctIndex: 1
    reason: Your legs need a long flight to rise behind you.
  - prompt: What sends your chest up?
    options: [Bending both your elbows, A sharp hand push, Tucking your chin in]
    correctIndex: 1
    reason: Pushing down on the box turns you upright again.
  - prompt: What do your hips do in the star?
    options: [They stay straight, They fold in half, They twist round]
    correctIndex: 0
    reason: Folding would make it an ordinary straddle vault.
